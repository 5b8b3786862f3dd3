import { useTranslation } from 'react-i18next';

import { RatioTableRow } from '@/components/card/day/ratios/RatioTableRow';
import { ShortfallCallout } from '@/components/card/day/ratios/ShortfallCallout';
import { DetailRow } from '@/components/ui/DetailRow';
import { Divider } from '@/components/ui/Divider';
import { NoteList } from '@/components/ui/NoteList';
import { formatAgeBands } from '@/utils/day/ratios';
import type { RatioReport } from '@/utils/day/types';

import { ReportCard } from './ReportCard';

interface RatioCardProps {
  report: RatioReport;
}

export function RatioCard({ report }: RatioCardProps) {
  const { t } = useTranslation();

  return (
    <ReportCard
      testID="ratio-card"
      report={report}
      icon="chart-box-outline"
      tone={report.hasBreach ? 'danger' : 'primary'}
      title={t('ratios.title')}
      detail={t('ratios.rules', { state: report.centre.state })}
      link={{ label: t('ratios.open'), href: '/ratios' }}
    >
      <NoteList notes={report.notes} />
      <RatioTableRow title={t('ratios.wholeService')} ratio={report.service} />
      {report.rooms.map((entry) => (
        <RatioTableRow
          key={entry.room.id}
          title={entry.room.name}
          detail={formatAgeBands(entry.ratio)}
          ratio={entry.ratio}
        >
          <ShortfallCallout entry={entry} />
        </RatioTableRow>
      ))}
      {report.responsiblePerson && (
        <>
          <Divider />
          <DetailRow
            label={t('ratios.responsiblePerson.title')}
            value={report.responsiblePerson.name}
          />
        </>
      )}
    </ReportCard>
  );
}
