import * as Notifications from 'expo-notifications';

import i18n from '@/i18n';

import type { LocalNotification, NotificationScheduler, PermissionStatus } from '../types';
import { toPermissionStatus, toRequestResult } from './permissions';

const CHANNEL_ID = 'reminders';

// Without a handler, a notification that fires while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('settings.reminderChannel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function requestPermission(): Promise<PermissionStatus> {
  // Android 13 shows no permission prompt until the app has a channel.
  await createChannel();
  return toRequestResult(await Notifications.requestPermissionsAsync());
}

async function scheduleNotification(notification: LocalNotification): Promise<void> {
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: notification.id,
    content: { title: notification.title, body: notification.body, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
      // iOS rejects an interval of 0.
      seconds: Math.max(1, Math.ceil(notification.delaySeconds)),
      channelId: CHANNEL_ID,
    },
  });
}

export const notifications: NotificationScheduler = {
  getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),
  requestPermission,
  schedule: scheduleNotification,
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
};
