import { StyleSheet } from 'react-native';

import { radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  selected?: boolean;
  disabled?: boolean;
  role?: 'button' | 'radio' | 'checkbox' | 'tab';
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  selected,
  disabled,
  role = 'button',
  accessibilityLabel = label,
}: ChipProps) {
  const { colors } = useTheme();
  const isCheckable = role === 'radio' || role === 'checkbox';

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isCheckable ? Boolean(selected) : undefined}
      aria-selected={isCheckable ? undefined : selected}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.chip,
        {
          backgroundColor: selected ? colors.primary : colors.surface,
          borderColor: selected ? colors.primary : colors.border,
        },
        disabled && styles.disabled,
      ]}
    >
      {icon && <Icon name={icon} size={18} color={selected ? 'onPrimary' : 'primary'} />}
      <Text weight="medium" color={selected ? 'onPrimary' : 'text'} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && (
        <Icon name={trailingIcon} size={18} color={selected ? 'onPrimary' : 'textMuted'} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.pill,
    flexShrink: 1,
  },
  label: { flexShrink: 1, fontSize: 14 },
  disabled: { opacity: 0.5 },
});
