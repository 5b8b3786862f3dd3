import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { MissingHealthDataNotice } from '@/components/card/room/MissingHealthDataNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCell } from '@/components/ui/ListCell';
import { NoteList } from '@/components/ui/NoteList';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/constants/theme';
import { useUserRoom } from '@/hooks/useCurrentRoom';
import type { RollCallController } from '@/hooks/useRollCall';
import { buildRollRows, type RollRow, sortRoomFirst } from '@/utils/roll/rows';
import type { RollChild, RollReport } from '@/utils/roll/types';

import { EarlierRollCallCard } from './EarlierRollCallCard';
import { RollContactSheet } from './RollContactSheet';
import { RollEntryRow } from './RollEntryRow';
import { RollProgress } from './RollProgress';

type RollFilter = 'everyone' | 'unaccounted';

interface RollListProps {
  report: RollReport;
  controller: RollCallController;
}

export function RollList({ report, controller }: RollListProps) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<RollFilter>('everyone');
  const [hiddenIds, setHiddenIds] = useState<string[]>([]);
  const [contactSheet, setContactSheet] = useState<RollChild | null>(null);
  const groups = sortRoomFirst(report.groups, useUserRoom().userRoom);
  const hasPeople = groups.length > 0;

  // A row ticked after this stays in view: if it vanished, a double tap would tick the next child.
  function applyFilter(nextFilter: RollFilter) {
    const { accountedIds, addedNames } = controller.rollCall;
    setFilter(nextFilter);
    setHiddenIds(nextFilter === 'unaccounted' ? [...accountedIds, ...addedNames] : []);
  }

  function renderRow({ item: row }: { item: RollRow }) {
    return row.type === 'heading' ? (
      <View style={styles.heading}>
        <SectionHeading title={row.title} detail={row.detail} />
      </View>
    ) : (
      <ListCell isFirst={row.isFirst} isLast={row.isLast}>
        <RollEntryRow entry={row} controller={controller} onOpenContacts={setContactSheet} />
      </ListCell>
    );
  }

  const header = (
    <View style={styles.header}>
      <NoteList notes={report.notes} />
      {hasPeople && (
        <>
          {!report.hasHealthData && <MissingHealthDataNotice />}
          <SegmentedControl
            accessibilityLabel={t('roll.filter.label')}
            options={[
              { value: 'everyone', label: t('roll.filter.everyone') },
              { value: 'unaccounted', label: t('roll.filter.unaccounted') },
            ]}
            value={filter}
            onChange={applyFilter}
          />
        </>
      )}
      {controller.earlierRollCalls.map((rollCall) => (
        <EarlierRollCallCard
          key={rollCall.startedAt}
          rollCall={rollCall}
          timezone={report.centre.timezone}
          controller={controller}
        />
      ))}
    </View>
  );

  return (
    <>
      <View style={styles.progress}>
        <RollProgress rollCall={controller.rollCall} />
      </View>
      <FlatList
        data={buildRollRows(groups, controller.rollCall, hiddenIds)}
        renderItem={renderRow}
        keyExtractor={({ type, id }) => `${type}:${id}`}
        initialNumToRender={20}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        ListEmptyComponent={
          hasPeople ? (
            <EmptyState icon="check-circle-outline" message={t('roll.allAccounted')} />
          ) : (
            <EmptyState icon="account-group-outline" message={t('roll.empty')} />
          )
        }
      />
      {contactSheet && (
        <RollContactSheet sheet={contactSheet} onClose={() => setContactSheet(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  content: { flexGrow: 1, padding: spacing.lg, paddingTop: spacing.xs },
  header: { gap: spacing.md },
  heading: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
