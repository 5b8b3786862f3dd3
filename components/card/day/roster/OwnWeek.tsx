import { useTranslation } from 'react-i18next';

import { RowSection } from '@/components/card/day/RowSection';
import { EmptyState } from '@/components/ui/EmptyState';
import type { RosterReport, RosterWeek } from '@/utils/day/types';
import { listWorkingDays } from '@/utils/day/weeks';

import { OwnDayRow } from './OwnDayRow';

interface OwnWeekProps {
  report: RosterReport;
  week: RosterWeek;
  isEmbedded?: boolean;
}

export function OwnWeek({ report, week, isEmbedded }: OwnWeekProps) {
  const { t } = useTranslation();
  const isEmpty = week.days.every((day) => day.shifts.length + day.leave.length === 0);

  if (isEmpty) return <EmptyState icon="calendar-blank-outline" message={t('myDay.week.empty')} />;
  return (
    <RowSection isEmbedded={isEmbedded}>
      {listWorkingDays(week).map((day) => (
        <OwnDayRow key={day.date} day={day} report={report} />
      ))}
    </RowSection>
  );
}
