import { useTranslation } from 'react-i18next';

import { CentreBriefing } from '@/components/card/day/briefing/CentreBriefing';
import type { BriefingReport } from '@/utils/day/types';
import { formatLongDate } from '@/utils/format';

import { ReportCard } from './ReportCard';

interface BriefingCardProps {
  report: BriefingReport;
}

export function BriefingCard({ report }: BriefingCardProps) {
  const { t } = useTranslation();
  const { date } = report;

  return (
    <ReportCard
      testID="briefing-card"
      report={report}
      icon="weather-sunset-up"
      title={t('briefing.title')}
      detail={formatLongDate(date)}
      link={{ label: t('briefing.open'), href: { pathname: '/briefing', params: { date } } }}
    >
      <CentreBriefing isEmbedded report={report} />
    </ReportCard>
  );
}
