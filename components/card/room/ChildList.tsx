import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { RecyclingList } from '@/components/ui/RecyclingList';
import { spacing } from '@/constants/theme';
import type { ChildSelection } from '@/hooks/useChildSelection';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useServerTime } from '@/hooks/useServerTime';
import type { Centre } from '@/utils/api/types';
import { buildRoomListItems, type RoomListItem } from '@/utils/room/rooms';
import type { RoomStatus } from '@/utils/room/types';

import { ChildRow } from './ChildRow';
import { PresenceHeading } from './PresenceHeading';

interface ChildListProps {
  centre: Centre;
  status: RoomStatus;
  selection: ChildSelection;
  header: ReactElement;
  onChooseRoom: () => void;
  onRefresh: () => unknown;
}

export function ChildList({
  centre,
  status,
  selection,
  header,
  onChooseRoom,
  onRefresh,
}: ChildListProps) {
  const { t } = useTranslation();
  const now = useServerTime();
  const refreshProps = usePullToRefresh(onRefresh);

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

    const { child, isFirst, isLast } = item;
    return (
      <ChildRow
        child={child}
        timezone={centre.timezone}
        now={now}
        isFirst={isFirst}
        isLast={isLast}
        isSelected={selection.children.includes(child)}

        onToggle={selection.toggleChild}
      />
    );
  }

  if (status.children.length === 0) {
    return (
      <EmptyState
        icon="account-group-outline"
        message={t('room.noChildren', { room: status.room.name })}
        action={{ label: t('room.chooseRoom'), onPress: onChooseRoom }}
      />
    );
  }

  return (
    <RecyclingList
      testID="room-list"
      data={buildRoomListItems(status)}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      contentContainerStyle={styles.content}
      refreshControl={<RefreshControl {...refreshProps} />}
      ListHeaderComponent={header}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
