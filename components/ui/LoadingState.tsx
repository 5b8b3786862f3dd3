import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { spacing } from '@/constants/theme';

interface LoadingStateProps {
  children: ReactNode;
}

const PULSE_DURATION_MS = 800;

/** Pulses the skeletons in `children`. Reanimated skips the pulse when motion is reduced. */
export function LoadingState({ children }: LoadingStateProps) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.container, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
});
