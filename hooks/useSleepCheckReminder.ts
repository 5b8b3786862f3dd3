import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '@/services/DeviceServicesContext';
import type { Room } from '@/utils/actions/types';
import { getServerTime } from '@/utils/api/serverClock';

import { useUserRoom } from './useCurrentRoom';
import { useNotificationPermission } from './useNotificationPermission';
import { useRoomStatus } from './useRoomStatus';

/**
 * Keeps the notification `id` scheduled for the next sleep check in `room`. It is not cancelled on
 * unmount, because it must still fire after a shared device locks. It names no child.
 */
function useSleepCheckReminder(id: string, room?: Room) {
  const { t } = useTranslation();
  const { notifications } = useDeviceServices();
  const { permission } = useNotificationPermission();
  const dueAt = useRoomStatus(room?.id).data?.status.nextSleepCheckAt;
  const roomName = room?.name;

  useEffect(() => {
    if (permission !== 'granted') return;

    const delaySeconds = dueAt ? Math.ceil((Date.parse(dueAt) - getServerTime()) / 1000) : 0;
    if (delaySeconds > 0) {
      const body = t('room.reminder.body', { room: roomName });
      void notifications.schedule({ id, title: t('room.reminder.title'), body, delaySeconds });
    } else {
      void notifications.cancel(id);
    }
  }, [dueAt, id, notifications, permission, roomName, t]);
}

/** Runs for the whole session, so that a sleep recorded in Chat is covered too. */
export function useUserRoomReminder(): void {
  useSleepCheckReminder('sleepCheck.userRoom', useUserRoom().userRoom);
}

/** Covers the room on the Room tab, when that is not the user's own. */
export function useOpenRoomReminder(room?: Room): void {
  const { userRoom } = useUserRoom();
  useSleepCheckReminder('sleepCheck.openRoom', room?.id === userRoom?.id ? undefined : room);
}
