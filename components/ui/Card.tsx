import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, toneColors, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Colours the outline. */
  tone?: Tone;
  /** Uses the primary colour as the background; the content then uses `onPrimary`. */
  filled?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({
  tone = 'neutral',
  filled,
  onPress,

  style,
  ...props
}: CardProps) {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    {
      backgroundColor: filled ? colors.primary : colors.surface,
      borderColor: filled ? colors.primary : colors[toneColors[tone].border],
      boxShadow: `0 1px 3px ${colors.shadow}`,
    },
    style,
  ];

  if (onPress) {
    return <Touchable onPress={onPress} style={cardStyle} {...props} />;
  }
  return <View style={cardStyle} {...props} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderWidth: 1, borderRadius: radii.card },
});
