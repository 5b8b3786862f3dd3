import { StyleSheet } from 'react-native';

import { sizes, type Tone } from '@/constants/theme';

import { Badge } from './Badge';
import { Touchable } from './Touchable';

interface DropdownBadgeProps {
  label: string;
  onPress: () => void;
  tone?: Tone;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function DropdownBadge({
  label,
  onPress,
  tone,
  disabled,
  accessibilityLabel = label,
}: DropdownBadgeProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}
    >
      <Badge label={label} tone={tone} trailingIcon="menu-down" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
});
