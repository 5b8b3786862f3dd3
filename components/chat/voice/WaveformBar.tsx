import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface WaveformBarProps {
  height: number;
  periodMs: number;
}

export function WaveformBar({ height, periodMs }: WaveformBarProps) {
  const { colors } = useTheme();
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: scale.get() }] }));

  useEffect(() => {
    // Reanimated skips this under the system's reduced-motion setting.
    scale.set(withRepeat(withTiming(0.4, { duration: periodMs / 2 }), -1, true));
  }, [scale, periodMs]);

  return (
    <Animated.View style={[styles.bar, { height, backgroundColor: colors.brand }, animatedStyle]} />
  );
}

const styles = StyleSheet.create({
  bar: { width: 3.5, borderRadius: radii.pill },
});
