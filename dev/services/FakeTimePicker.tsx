import { StyleSheet, TextInput } from 'react-native';

import { radii, sizes, typography } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { TimePickerProps } from '@/services/types';

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

/** A text input that, like the native picker, reports only valid times. */
export function FakeTimePicker({ value, onChange, onClose, accessibilityLabel }: TimePickerProps) {
  const { colors } = useTheme();

  return (
    <TextInput
      testID="time-picker"
      aria-label={accessibilityLabel}
      defaultValue={value}
      maxLength={5}
      onChangeText={(text) => TIME_PATTERN.test(text) && onChange(text)}
      onSubmitEditing={onClose}
      style={[styles.input, { color: colors.text, backgroundColor: colors.background }]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.heading,
    height: sizes.input,
    borderRadius: radii.tile,
    textAlign: 'center',
  },
});
