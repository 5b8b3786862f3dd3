import { FormikProvider, useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/form/ChoiceField';
import { FieldBox } from '@/components/form/FieldBox';
import { FieldFrame } from '@/components/form/FieldFrame';
import { TimeField } from '@/components/form/TimeField';
import { Sheet } from '@/components/sheet/Sheet';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useServerTime } from '@/hooks/useServerTime';
import { formatRelativeDay, formatTime, getLocalDate, shiftDate } from '@/utils/format';

interface DateTimeFieldProps {
  label: string;
  timezone: string;
}

/** Covers a Friday's incident that is written up on Monday. */
const DAY_OFFSETS = [0, -1, -2, -3];

/** Edits the form's `date` and `time`. */
export function DateTimeField({ label, timezone }: DateTimeFieldProps) {
  const { t } = useTranslation();
  const formik = useFormikContext<{ date: string; time: string }>();
  const [isOpen, setIsOpen] = useState(false);
  const now = useServerTime();
  const today = getLocalDate(now, timezone);
  const { values, initialValues, errors } = formik;
  const error = errors.date ?? errors.time;
  const displayValue = `${formatRelativeDay(values.date, today)} ${values.time}`.trim();
  const recentDates = DAY_OFFSETS.map((offset) => shiftDate(today, offset));
  const dateOptions = [...new Set([...recentDates, initialValues.date])].map((date) => ({
    value: date,
    label: formatRelativeDay(date, today),
  }));

  return (
    <>
      <FieldFrame label={label} error={error}>
        <Touchable aria-label={`${label}, ${displayValue}`} onPress={() => setIsOpen(true)}>
          <FieldBox isInvalid={Boolean(error)}>
            <Text variant="message">{displayValue}</Text>
            {!values.time && (
              <Text variant="message" color="textMuted" numberOfLines={1}>
                {t('sends.incident.addTime')}
              </Text>
            )}
          </FieldBox>
        </Touchable>
      </FieldFrame>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={label}>
        <FormikProvider value={formik}>
          <ChoiceField name="date" label={t('sends.incident.day')} options={dateOptions} />
          <TimeField
            name="time"
            label={t('sends.incident.time')}
            initialPickerValue={formatTime(now, timezone)}
          />
        </FormikProvider>
        <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
