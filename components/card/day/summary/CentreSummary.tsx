import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import type { RoomSummary, SummaryReport } from '@/utils/day/types';
import { joinDetails } from '@/utils/format';

import { RoomDay } from './RoomDay';

interface CentreSummaryProps {
  report: SummaryReport;
  initialRoomId?: string;
}

/** Puts the requested room and those with missing sign-outs first, where no scrolling hides them. */
function rankRoom(
  { room, missingSignOutCount, children }: RoomSummary,
  initialRoomId?: string,
): number {
  if (room.id === initialRoomId) return 0;
  if (missingSignOutCount > 0) return 1;
  return children.length > 0 ? 2 : 3;
}

export function CentreSummary({ report, initialRoomId }: CentreSummaryProps) {
  const { t } = useTranslation();
  const summaries = [...report.rooms].sort(
    (first, second) => rankRoom(first, initialRoomId) - rankRoom(second, initialRoomId),
  );
  const [roomId, setRoomId] = useState(summaries.at(0)?.room.id);
  const selected = summaries.find(({ room }) => room.id === roomId) ?? summaries.at(0);

  if (!selected) return <EmptyState icon="door-open" message={t('common.noRooms')} />;
  return (
    <>
      <ChipRow>
        {summaries.map(({ room, missingSignOutCount: count }) => (
          <Chip
            key={room.id}
            role="tab"
            label={room.name}
            accessibilityLabel={joinDetails([
              room.name,
              count > 0 && t('summary.missingSignOuts', { count }),
            ])}
            trailingIcon={count > 0 ? 'alert-circle' : undefined}
            selected={room.id === selected.room.id}
            onPress={() => setRoomId(room.id)}
          />
        ))}
      </ChipRow>
      <RoomDay report={report} summary={selected} />
    </>
  );
}
