import { useField } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useDeviceServices } from '@/services/DeviceServicesContext';

import { FieldBox } from './FieldBox';
import { FieldFrame } from './FieldFrame';

interface TimeFieldProps {
  name: string;
  label: string;
  /** The `HH:mm` value on which the picker opens while the field is empty. */
  initialPickerValue?: string;
}

/** Edits an `HH:mm` wall-clock value, which is independent of the device's timezone. */
export function TimeField({ name, label, initialPickerValue = '08:00' }: TimeFieldProps) {
  const { t } = useTranslation();
  const { TimePicker } = useDeviceServices();
  const [isOpen, setIsOpen] = useState(false);
  const [{ value }, meta, { setValue }] = useField<string>(name);
  const error = meta.touched ? meta.error : undefined;
  const displayValue = value || t('common.chooseTime');

  function togglePicker() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <FieldFrame label={label} error={error} isFocused={isOpen}>
      <Touchable
        aria-label={`${label}, ${displayValue}`}
        aria-expanded={isOpen}
        onPress={togglePicker}
      >
        <FieldBox isInvalid={Boolean(error)} isFocused={isOpen}>
          <Icon name="clock-outline" color="textMuted" />
          <Text variant="message" color={value ? 'text' : 'textMuted'} tabular>
            {displayValue}
          </Text>
        </FieldBox>
      </Touchable>
      {isOpen && (
        <TimePicker
          value={value || initialPickerValue}
          accessibilityLabel={label}
          onChange={(time) => void setValue(time)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
