import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { spacing } from '@/constants/theme';
import { useAsAtLabel } from '@/hooks/useAsAtLabel';
import { useCentreNavigation } from '@/hooks/useCentreNavigation';
import type { Appearance } from '@/utils/actions/types';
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
  const asAt = useAsAtLabel(report.generatedAt, report.centre.timezone);
  const openScreen = useCentreNavigation(report.centre);

  return (
    <ListGroup>
      <ListRow leading={<IconTile icon={icon} tone={tone} />} title={title} subtitle={asAt} />
      {rooms.length === 0 && (
        <ListRow title={emptyMessage} titleWeight="regular" titleColor="textMuted" />
      )}
      {rooms.map((status) => (
        <ListRow
          key={status.room.id}
          title={status.room.name}
          titleColor="primary"
          accessibilityLabel={t('room.openRoom', { room: status.room.name })}
          onPress={() => openScreen({ pathname: '/room', params: { roomId: status.room.id } })}
          footer={<View style={styles.details}>{children(status)}</View>}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm },
});
