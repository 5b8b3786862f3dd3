import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import type { TimePickerProps } from '../types';

/**
 * An inline wheel on iOS and a dialog on Android. It works in UTC, so that the wall-clock value is
 * unaffected by the device's timezone and its clock changes.
 */
export function TimePicker({ value, onChange, onClose, accessibilityLabel }: TimePickerProps) {
  const isDialog = Platform.OS === 'android';

  return (
    <DateTimePicker
      mode="time"
      display={isDialog ? 'default' : 'spinner'}
      is24Hour
      // iOS takes the 24-hour format from the locale.
      locale="en-GB"
      timeZoneName="UTC"
      value={new Date(`2000-01-01T${value}:00Z`)}
      accessibilityLabel={accessibilityLabel}
      onValueChange={(_event, date) => {
        onChange(date.toISOString().slice(11, 16));
        if (isDialog) onClose();
      }}
      onDismiss={onClose}
    />
  );
}
