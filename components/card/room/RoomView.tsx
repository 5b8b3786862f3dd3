import { FlashList } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { spacing } from '@/constants/theme';
import type { ChildSelection } from '@/hooks/useChildSelection';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useServerTime } from '@/hooks/useServerTime';
import { summariseCareTasks } from '@/utils/room/careTasks';
import { buildRoomListItems, listSleepingChildren, type RoomListItem } from '@/utils/room/rooms';
import type { CentreRoom, ChildStatus, ChildTool } from '@/utils/room/types';

import { ChildRow } from './ChildRow';
import { DueCareSection } from './DueCareSection';
import { HealthAlertList } from './HealthAlertList';
import { KeepAwake } from './KeepAwake';
import { PresenceHeading } from './PresenceHeading';
import { ReminderNotice } from './ReminderNotice';
import { SelectionBar } from './SelectionBar';

interface RoomViewProps {
  room: CentreRoom;
  selection: ChildSelection;
  onRecord: (tool: ChildTool, children: ChildStatus[]) => void;
  onChooseRoom: () => void;
  onRefresh: () => unknown;
}

export function RoomView({ room, selection, onRecord, onChooseRoom, onRefresh }: RoomViewProps) {
  const { t } = useTranslation();
  const now = useServerTime();
  const isFocused = useIsFocused();
  const refreshProps = usePullToRefresh(onRefresh);
  const { report, status } = room;
  const { timezone } = report.centre;
  const listItems = buildRoomListItems(status);
  const tasks = summariseCareTasks(status, timezone, now);
  const hasSleepingChild = listSleepingChildren(status).length > 0;

  function renderItem({ item }: { item: RoomListItem }) {
    if (item.type === 'heading') {
      return (
        <PresenceHeading
          presence={item.presence}
          canSelectAll={item.presence === 'here' && selection.children.length === 0}
          onSelectAll={selection.selectAll}
        />
      );
    }
    return (
      <ChildRow
        child={item.child}
        timezone={timezone}
        now={now}
        isFirst={item.isFirst}
        isLast={item.isLast}
        isSelected={selection.children.includes(item.child)}
        onToggle={selection.toggleChild}
      />
    );
  }

  return (
    <>
      {isFocused && hasSleepingChild && <KeepAwake />}
      <FlashList
        // FlashList can throw on a late layout event from a removed row, so it never shrinks in place.
        key={listItems.length}
        testID="room-list"
        data={listItems}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        // A saved record moves a child between sections; the list must not scroll after them.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        refreshControl={<RefreshControl {...refreshProps} />}
        ListHeaderComponent={
          <View style={styles.header}>
            <DueCareSection tasks={tasks} isDue onRecord={onRecord} />
            <DueCareSection tasks={tasks} isDue={false} onRecord={onRecord} />
            {hasSleepingChild && <ReminderNotice />}
            <HealthAlertList alerts={[]} hasHealthData={report.hasHealthData} />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="account-group-outline"
            message={t('room.noChildren', { room: status.room.name })}
            action={{ label: t('room.chooseRoom'), onPress: onChooseRoom }}
          />
        }
      />
      {selection.children.length > 0 && (
        <SelectionBar
          status={status}
          selection={selection}
          onChoose={(tool) => onRecord(tool, selection.children)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { gap: spacing.sm, paddingTop: spacing.xs },
});
