import { useTranslation } from 'react-i18next';

import { OwnWeek } from '@/components/card/day/roster/OwnWeek';
import type { RosterReport } from '@/utils/day/types';
import { formatWeekDates } from '@/utils/day/weeks';

import { ReportCard } from './ReportCard';

interface RosterCardProps {
  report: RosterReport;
}

export function RosterCard({ report }: RosterCardProps) {
  const { t } = useTranslation();

  return (
    <ReportCard
      testID="roster-card"
      report={report}
      icon="calendar-blank-outline"
      title={t('myDay.week.title')}
      detail={formatWeekDates(report.week.startsOn)}
      link={{ label: t('myDay.open'), href: '/my-day' }}
    >
      <OwnWeek isEmbedded report={report} week={report.week} />
    </ReportCard>
  );
}
