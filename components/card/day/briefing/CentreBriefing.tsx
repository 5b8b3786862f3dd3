import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import type { BriefingReport } from '@/utils/day/types';

import { BookingTiles } from './BookingTiles';
import { FlagList } from './FlagList';
import { ForecastPanel } from './ForecastPanel';

interface CentreBriefingProps {
  report: BriefingReport;
  isEmbedded?: boolean;
}

export function CentreBriefing({ report, isEmbedded }: CentreBriefingProps) {
  const { t } = useTranslation();
  const hasNoRoom = !report.isWholeCentre && report.rooms.length === 0;
  const forecast = <ForecastPanel report={report} />;

  return (
    <>
      <FlagList report={report} isEmbedded={isEmbedded} />
      {report.bookedCount > 0 && report.rooms.length > 0 ? (
        <>
          {isEmbedded ? forecast : <Card>{forecast}</Card>}
          <BookingTiles report={report} />
        </>
      ) : (
        <EmptyState
          icon="calendar-blank-outline"
          message={t(hasNoRoom ? 'briefing.noRoom' : 'briefing.noBookings')}
        />
      )}
    </>
  );
}
