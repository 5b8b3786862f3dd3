import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const DOT_DELAYS_MS = [0, 160, 320];

const pulse = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.25 } },
  animationDuration: 480,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

export function TypingIndicator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('chat.typing')}
      style={[styles.bubble, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      {DOT_DELAYS_MS.map((delay) => (
        <Animated.View
          key={delay}
          style={[
            styles.dot,
            { backgroundColor: colors.textMuted },
            !isMotionReduced && { ...pulse, animationDelay: delay },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    gap: 5,
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: 20,
    borderBottomLeftRadius: spacing.xs,
  },
  dot: { width: 7, height: 7, borderRadius: radii.pill },
});
