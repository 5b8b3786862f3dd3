import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/sheet/action/ActionSheet';
import { OptionSheet } from '@/components/sheet/OptionSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useActionSheet } from '@/hooks/useActionSheet';
import { toolAppearances, toolsByRecordType } from '@/utils/actions/appearance';
import { describeEntry } from '@/utils/actions/recordText';
import type { TimelineEntry } from '@/utils/actions/types';
import { formatTime, joinDetails } from '@/utils/format';
import type { ChildStatusReport } from '@/utils/room/types';

interface TimelineProps {
  report: ChildStatusReport;
}

export function Timeline({ report: { centre, child, timeline } }: TimelineProps) {
  const { t } = useTranslation();
  const actionSheet = useActionSheet(centre.id);
  const [openEntry, setOpenEntry] = useState<TimelineEntry | null>(null);
  const newestFirst = [...timeline].reverse();

  return (
    <>
      {timeline.length === 0 ? (
        <EmptyState
          icon="timeline-clock-outline"
          message={t('room.child.emptyTimeline', { name: child.firstName })}
        />
      ) : (
        <ListGroup testID="timeline">
          {newestFirst.map((entry) => (
            <ListRow
              key={entry.id}
              leading={<IconTile {...toolAppearances[toolsByRecordType[entry.type]]} />}
              title={describeEntry(entry)}
              subtitle={
                entry.recordedByName
                  ? t('room.child.recordedBy', { name: entry.recordedByName })
                  : t('room.child.fromCentreSystem')
              }
              trailing={
                <Text color="textMuted" tabular>
                  {formatTime(entry.occurredAt, centre.timezone)}
                </Text>
              }
              showChevron={entry.canCorrect}
              onPress={entry.canCorrect ? () => setOpenEntry(entry) : undefined}
            />
          ))}
        </ListGroup>
      )}
      {openEntry && (
        <OptionSheet<'update_record' | 'void_record'>
          isOpen
          title={describeEntry(openEntry)}
          subtitle={joinDetails([child.name, formatTime(openEntry.occurredAt, centre.timezone)])}
          options={[
            {
              value: 'update_record',
              label: t('room.child.correct'),
              description: t('room.child.correctHint'),
              ...toolAppearances.update_record,
            },
            {
              value: 'void_record',
              label: t('room.child.remove'),
              description: t('room.child.removeHint'),
              ...toolAppearances.void_record,
            },
          ]}
          onSelect={(tool) => actionSheet.proposeRecord({ tool, recordId: openEntry.id })}
          onClose={() => setOpenEntry(null)}
        />
      )}
      <ActionSheet controller={actionSheet} />
    </>
  );
}
