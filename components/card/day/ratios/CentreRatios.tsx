import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/sheet/action/ActionSheet';
import { Callout } from '@/components/ui/Callout';
import { EmptyState } from '@/components/ui/EmptyState';
import { useActionSheet } from '@/hooks/useActionSheet';
import type { RatioReport } from '@/utils/day/types';

import { RoomRatioCard } from './RoomRatioCard';
import { ServiceRatioCard } from './ServiceRatioCard';

interface CentreRatiosProps {
  report: RatioReport;
}

export function CentreRatios({ report }: CentreRatiosProps) {
  const { t } = useTranslation();
  const actionSheet = useActionSheet();
  const takeOverAction = {
    label: t('ratios.responsiblePerson.takeOver'),
    onPress: () =>
      actionSheet.proposeRecords(
        [{ arguments: { tool: 'set_responsible_person' } }],
        report.centre.id,
      ),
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
        <RoomRatioCard key={entry.room.id} entry={entry} />
      ))}
      {report.rooms.length === 0 && <EmptyState icon="door" message={t('ratios.noRooms')} />}
      <ActionSheet controller={actionSheet} />
    </>
  );
}
