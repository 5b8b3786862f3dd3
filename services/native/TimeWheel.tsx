import DateTimePicker from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { TimePickerProps } from '../types';
import { PICKER_TIMEZONE, toClockTime, toPickerDate } from './pickerTime';

export function TimeWheel({ value, onChange, accessibilityLabel }: TimePickerProps) {
  // The wheel reports only when it is turned, so the time that it opens on could not be chosen.
  const reportInitialValue = useEffectEvent(() => onChange(value));
  useEffect(() => {
    reportInitialValue();
  }, []);

  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      // iOS takes the 24-hour format from the locale.
      locale="en-GB"
      timeZoneName={PICKER_TIMEZONE}
      value={toPickerDate(value)}
      accessibilityLabel={accessibilityLabel}
      onValueChange={(_event, date) => onChange(toClockTime(date))}
    />
  );
}
