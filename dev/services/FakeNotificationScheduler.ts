import type { LocalNotification, NotificationScheduler } from '@/services/types';

import { FakePermission } from './FakePermission';

export class FakeNotificationScheduler extends FakePermission implements NotificationScheduler {
  readonly scheduled = new Map<string, LocalNotification>();

  schedule = async (notification: LocalNotification) => {
    this.scheduled.set(notification.id, notification);
  };

  cancel = async (id: string) => {
    this.scheduled.delete(id);
  };
}
