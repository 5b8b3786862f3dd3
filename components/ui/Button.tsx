import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, spacing, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'tonal' | 'outline' | 'text' | 'muted' | 'danger';

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

export interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  icon?: IconName;
  disabled?: boolean;
  loading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

interface ButtonColors {
  foreground: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const variantColors: Record<ButtonVariant, ButtonColors> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  tonal: { foreground: 'primary', background: 'primaryTint' },
  outline: { foreground: 'text', background: 'surface', border: 'border' },
  text: { foreground: 'primary' },
  muted: { foreground: 'textMuted' },
  danger: { foreground: 'danger', background: 'dangerTint' },
};

function getButtonColors(variant: ButtonVariant, disabled: boolean): ButtonColors {
  const enabledColors = variantColors[variant];
  if (!disabled) return enabledColors;
  return { foreground: 'textMuted', background: enabledColors.background && 'border' };
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  disabled = false,
  loading = false,
  accessibilityLabel = label,
  style,
  testID,
}: ButtonProps) {
  const { colors } = useTheme();
  const { foreground, background, border } = getButtonColors(variant, disabled);

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={onPress}
      testID={testID}
      style={[
        styles.button,
        size === 'compact' && styles.compact,
        background ? { backgroundColor: colors[background] } : styles.borderless,
        border && [styles.outlined, { borderColor: colors[border] }],
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !loading && <Icon name={icon} color={foreground} />}
      <Text
        variant={size === 'compact' ? 'body' : 'subheading'}
        weight="semibold"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  compact: { minHeight: sizes.touchTarget },
  borderless: { paddingHorizontal: spacing.sm },
  outlined: { borderWidth: 1 },
  label: { flexShrink: 1 },
});
