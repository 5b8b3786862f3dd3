import { useTranslation } from 'react-i18next';

import { DetailRow } from '@/components/ui/DetailRow';
import { NoteList } from '@/components/ui/NoteList';
import type { RatioReport } from '@/utils/day/types';
import { formatTime } from '@/utils/format';

import { ReportCard } from './ReportCard';

interface ResponsiblePersonCardProps {
  report: RatioReport;
}

export function ResponsiblePersonCard({ report }: ResponsiblePersonCardProps) {
  const { t } = useTranslation();
  const person = report.responsiblePerson;

  return (
    <ReportCard
      testID="responsible-person-card"
      report={report}
      icon="shield-account-outline"
      tone={person ? 'primary' : 'warning'}
      title={person?.name ?? t('ratios.responsiblePerson.nobody')}
      detail={t('ratios.responsiblePerson.title')}
      link={{ label: t('myDay.open'), href: '/my-day' }}
    >
      {person && (
        <DetailRow
          label={t('ratios.responsiblePerson.since')}
          value={formatTime(person.since, report.centre.timezone)}
        />
      )}
      <NoteList notes={report.notes} />
    </ReportCard>
  );
}
