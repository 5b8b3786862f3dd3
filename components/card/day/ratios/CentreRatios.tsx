import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/sheet/action/ActionSheet';
import { Callout } from '@/components/ui/Callout';
import { EmptyState } from '@/components/ui/EmptyState';
import { useActionSheet } from '@/hooks/useActionSheet';
import type { RatioReport } from '@/utils/day/types';

import { BreachActions } from './BreachActions';
import { RoomRatioCard } from './RoomRatioCard';
import { ServiceRatioCard } from './ServiceRatioCard';

interface CentreRatiosProps {
  report: RatioReport;
}

export function CentreRatios({ report }: CentreRatiosProps) {
  const { t } = useTranslation();
  const actionSheet = useActionSheet(report.centre.id);
  const takeOverAction = {
    label: t('ratios.responsiblePerson.takeOver'),
    onPress: () => actionSheet.proposeRecord({ tool: 'set_responsible_person' }),
  };

  return (
    <>
      <ServiceRatioCard report={report} />
      {report.notes.map(({ code, ...note }) => (
        <Callout
          key={code}
          action={code === 'no_responsible_person' ? takeOverAction : undefined}
          {...note}
        />
      ))}
      {report.rooms.map((entry) => (
        <RoomRatioCard key={entry.room.id} entry={entry}>
          {entry.ratio.status === 'breach' && (
            <BreachActions
              centre={report.centre}
              room={entry.room}
              onMove={() =>
                actionSheet.proposeRecord({ tool: 'move_staff', destinationRoomId: entry.room.id })
              }
            />
          )}
        </RoomRatioCard>
      ))}
      {report.rooms.length === 0 && <EmptyState icon="door-open" message={t('common.noRooms')} />}
      <ActionSheet controller={actionSheet} />
    </>
  );
}
