import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Callout } from '@/components/ui/Callout';
import { spacing } from '@/constants/theme';
import { useRatios } from '@/hooks/useDayReports';
import { useServerTime } from '@/hooks/useServerTime';
import type { Centre } from '@/utils/api/types';
import { formatSpareEducators } from '@/utils/day/ratios';
import { summariseCareTasks } from '@/utils/room/careTasks';
import { listSleepingChildren } from '@/utils/room/rooms';
import type { ChildStatus, ChildTool, RoomStatus } from '@/utils/room/types';

import { DueCareSection } from './DueCareSection';
import { MissingHealthDataNotice } from './MissingHealthDataNotice';
import { ReminderNotice } from './ReminderNotice';

interface RoomNoticesProps {
  centre: Centre;
  status: RoomStatus;
  hasHealthData: boolean;
  onRecord: (tool: ChildTool, children: ChildStatus[]) => void;
}

/** What needs action in the room, most urgent first. */
export function RoomNotices({ centre, status, hasHealthData, onRecord }: RoomNoticesProps) {
  const { t } = useTranslation();
  const tasks = summariseCareTasks(status, centre.timezone, useServerTime());
  const roomRatio = useRatios()
    .data?.flatMap(({ rooms }) => rooms)
    .find(({ room }) => room.id === status.room.id);

  return (
    <View style={styles.notices}>
      {roomRatio?.ratio.status === 'breach' && (
        <Callout
          tone="danger"
          icon="alert"
          title={t('ratios.short', { count: roomRatio.ratio.missingCount })}
          text={formatSpareEducators(roomRatio)}
          action={{ label: t('ratios.title'), onPress: () => router.navigate('/ratios') }}
        />
      )}
      <DueCareSection tasks={tasks} isDue onRecord={onRecord} />
      <DueCareSection tasks={tasks} isDue={false} onRecord={onRecord} />
      {listSleepingChildren(status).length > 0 && <ReminderNotice />}
      {!hasHealthData && <MissingHealthDataNotice />}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm, paddingTop: spacing.xs },
});
