import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '@/services/DeviceServicesContext';
import type { Room } from '@/utils/actions/types';
import { getServerTime } from '@/utils/api/serverClock';

import { useUserRoom } from './useCurrentRoom';
import { useNotificationPermission } from './useNotificationPermission';
import { useRoomStatus } from './useRoomStatus';

/**
 * Keeps a notification scheduled for the next sleep check in `room`. It is not cancelled on
 * unmount, because it must still fire after a shared device locks. It names no child.
 */
export function useSleepCheckReminder(room?: Room): void {
  const { t } = useTranslation();
  const { notifications } = useDeviceServices();
  const { permission } = useNotificationPermission();
  const dueAt = useRoomStatus(room?.id).data?.status.nextSleepCheckAt;
  const id = `sleepCheck.${room?.id}`;
  const roomName = room?.name;

  useEffect(() => {
    // dueAt is undefined until the room has loaded, and null when nobody is asleep.
    if (permission !== 'granted' || dueAt === undefined) return;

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
  useSleepCheckReminder(useUserRoom().userRoom);
}
