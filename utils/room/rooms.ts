import i18n from '@/i18n';
import { joinDetails } from '@/utils/format';

import type { ChildStatus, Presence, RoomStatus } from './types';

export type RoomListItem =
  | { type: 'heading'; key: string; presence: Presence }
  | { type: 'child'; key: string; child: ChildStatus; isFirst: boolean; isLast: boolean };

const PRESENCE_ORDER: Presence[] = ['here', 'expected', 'gone', 'absent', 'notBooked'];

export function listChildren(status: RoomStatus, presence: Presence): ChildStatus[] {
  return status.children.filter((child) => child.presence === presence);
}

export function listSleepingChildren(status: RoomStatus): ChildStatus[] {
  return status.children.filter((child) => child.asleepSince !== null);
}

export function describeOccupancy(status: RoomStatus): string {
  const asleepCount = listSleepingChildren(status).length;
  return joinDetails([
    i18n.t('room.hereCount', { count: listChildren(status, 'here').length }),
    asleepCount > 0 && i18n.t('room.asleepCount', { count: asleepCount }),
  ]);
}

export function buildRoomListItems(status: RoomStatus): RoomListItem[] {
  return PRESENCE_ORDER.flatMap((presence): RoomListItem[] => {
    const children = listChildren(status, presence);
    if (children.length === 0) return [];

    const rows = children.map((child, index): RoomListItem => ({
      type: 'child',
      key: child.id,
      child,
      isFirst: index === 0,
      isLast: index === children.length - 1,
    }));
    return [{ type: 'heading', key: presence, presence }, ...rows];
  });
}
