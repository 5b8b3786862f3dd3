import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';
import { StatTile } from '@/components/ui/StatTile';
import { TileRow } from '@/components/ui/TileRow';
import type { BriefingReport } from '@/utils/day/types';

interface BookingTilesProps {
  report: BriefingReport;
}

/** Fits a room name of a dozen letters on one line. */
const MIN_TILE_WIDTH = 120;

export function BookingTiles({ report }: BookingTilesProps) {
  const { t } = useTranslation();
  const absentCount = report.rooms.reduce((total, entry) => total + entry.absentCount, 0);

  return (
    <Section
      testID="bookings"
      title={t('briefing.booked', { count: report.bookedCount })}
      detail={absentCount > 0 && t('briefing.absent', { count: absentCount })}
    >
      <TileRow minTileWidth={MIN_TILE_WIDTH}>
        {report.rooms.map(({ room, bookedCount }) => (
          <StatTile key={room.id} value={bookedCount} label={room.name} />
        ))}
      </TileRow>
    </Section>
  );
}
