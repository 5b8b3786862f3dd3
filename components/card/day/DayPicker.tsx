import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/sheet/OptionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useSelectedCentre } from '@/hooks/useSelectedCentre';
import { useServerTime } from '@/hooks/useServerTime';
import { formatLongDate, getLocalDate, shiftDate } from '@/utils/format';

interface DayPickerProps {
  /** Undefined means today, so that a screen left open follows the date. */
  date: string | undefined;
  direction: 'past' | 'future';
  onChange: (date: string | undefined) => void;
}

const DAY_COUNTS = { past: 31, future: 14 };

export function DayPicker({ date, direction, onChange }: DayPickerProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const today = getLocalDate(useServerTime(), useSelectedCentre().timezone);
  const isPast = direction === 'past';
  const dayNames = [t('common.today'), t(isPast ? 'common.yesterday' : 'common.tomorrow')];
  const options = Array.from({ length: DAY_COUNTS[direction] }, (_, index) => {
    const value = shiftDate(today, isPast ? -index : index);
    return { value, label: formatLongDate(value), description: dayNames.at(index) };
  });

  return (
    <>
      <IconButton
        icon="calendar-blank-outline"
        accessibilityLabel={t('summary.chooseDay')}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={t('summary.chooseDay')}
        options={options}
        selectedValue={date ?? today}
        onSelect={(value) => onChange(value === today ? undefined : value)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
