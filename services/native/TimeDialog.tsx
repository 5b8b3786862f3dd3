import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { TimePickerProps } from '../types';
import { PICKER_TIMEZONE, toClockTime, toPickerDate } from './pickerTime';

/** Opens once. The library's component reopens on each render, which resets the user's choice. */
export function TimeDialog({ value, onChange, onClose }: TimePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: true,
      timeZoneName: PICKER_TIMEZONE,
      value: toPickerDate(value),
      onValueChange: (_event, date) => {
        onChange(toClockTime(date));
        onClose();
      },
      onDismiss: onClose,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('time');
  }, []);

  return null;
}
