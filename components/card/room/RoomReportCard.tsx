import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { spacing } from '@/constants/theme';
import type { Appearance } from '@/utils/actions/types';
import { describeReportTime } from '@/utils/room/rooms';
import type { RoomStatus, RoomStatusReport } from '@/utils/room/types';

interface RoomReportCardProps extends Appearance {
  report: RoomStatusReport;
  title: string;
  /** The rooms of `report` that have something to show. */
  rooms: RoomStatus[];
  emptyMessage: string;
  children: (status: RoomStatus) => ReactNode;
}

/** A chat answer with a part for each room, which links to that room's tab. */
export function RoomReportCard({
  report,
  title,
  icon,
  tone,
  rooms,
  emptyMessage,
  children,
}: RoomReportCardProps) {
  const { t } = useTranslation();

  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={title}
        subtitle={describeReportTime(report)}
      />
      {rooms.length === 0 && (
        <ListRow title={emptyMessage} titleWeight="regular" titleColor="textMuted" />
      )}
      {rooms.map((status) => (
        <ListRow
          key={status.room.id}
          title={status.room.name}
          accessibilityLabel={t('room.openRoom', { room: status.room.name })}
          onPress={() => router.navigate({ pathname: '/room', params: { roomId: status.room.id } })}
          footer={<View style={styles.details}>{children(status)}</View>}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm },
});
