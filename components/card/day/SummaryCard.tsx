import type { Href } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RoomDay } from '@/components/card/day/summary/RoomDay';
import { Callout } from '@/components/ui/Callout';
import { ListRow } from '@/components/ui/ListRow';
import { useCentreNavigation } from '@/hooks/useCentreNavigation';
import type { SummaryReport } from '@/utils/day/types';
import { formatLongDate, joinDetails } from '@/utils/format';

import { ReportCard } from './ReportCard';
import { RowSection } from './RowSection';

interface SummaryCardProps {
  report: SummaryReport;
}

/** Lists the children of a report with one room, and otherwise the rooms. */
export function SummaryCard({ report }: SummaryCardProps) {
  const { t } = useTranslation();
  const openScreen = useCentreNavigation(report.centre);
  const onlyRoom = report.rooms.length === 1 ? report.rooms[0] : undefined;

  function getHref(roomId?: string): Href {
    return { pathname: '/summary', params: { date: report.date, roomId } };
  }

  return (
    <ReportCard
      testID="summary-card"
      report={report}
      icon="clipboard-text-outline"
      title={joinDetails([t('summary.title'), onlyRoom?.room.name])}
      detail={formatLongDate(report.date)}
      link={{ label: t('summary.open'), href: getHref(onlyRoom?.room.id) }}
    >
      {onlyRoom ? (
        <RoomDay isEmbedded report={report} summary={onlyRoom} />
      ) : (
        <RowSection isEmbedded>
          {report.rooms.map(({ room, children, care, missingSignOutCount }) => (
            <ListRow
              key={room.id}
              title={room.name}
              subtitle={joinDetails([
                t('summary.attendedCount', { count: children.length }),
                care.sleepCount > 0 && t('summary.care.sleeps', { count: care.sleepCount }),
                care.mealCount > 0 && t('summary.care.meals', { count: care.mealCount }),
                care.nappyCount > 0 && t('summary.care.nappies', { count: care.nappyCount }),
              ])}
              footer={
                missingSignOutCount > 0 && (
                  <Callout
                    tone="danger"
                    title={t('summary.missingSignOuts', { count: missingSignOutCount })}
                  />
                )
              }
              onPress={() => openScreen(getHref(room.id))}
            />
          ))}
        </RowSection>
      )}
    </ReportCard>
  );
}
