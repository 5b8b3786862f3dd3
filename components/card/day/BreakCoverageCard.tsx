import { useTranslation } from 'react-i18next';

import { StaffRow } from '@/components/card/day/team/StaffRow';
import { Callout } from '@/components/ui/Callout';
import { formatActivity } from '@/utils/day/staffText';
import type { BreakCoverageReport } from '@/utils/day/types';
import { formatTime } from '@/utils/format';

import { ReportCard } from './ReportCard';
import { RowSection } from './RowSection';

interface BreakCoverageCardProps {
  report: BreakCoverageReport;
}

/** The reply above the card states `answer.title`. */
export function BreakCoverageCard({ report }: BreakCoverageCardProps) {
  const { t } = useTranslation();
  const tone = report.isCovered ? 'primary' : report.answer.tone;

  return (
    <ReportCard
      testID="break-coverage-card"
      report={report}
      icon="coffee-outline"
      tone={tone}
      title={t('myDay.breakCover')}
      link={{ label: t('myDay.open'), href: '/my-day' }}
    >
      <Callout tone={tone} text={report.answer.text} />
      <RowSection isEmbedded>
        {report.coverOptions.map((option) => (
          <StaffRow
            key={option.id}
            name={option.name}
            details={[
              formatActivity(option),
              t('team.since', { time: formatTime(option.since, report.centre.timezone) }),
            ]}
          />
        ))}
      </RowSection>
    </ReportCard>
  );
}
