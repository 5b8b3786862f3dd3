import type { Room } from '@/utils/actions/types';

import { useRoster } from './useDayReports';
import { useSelectedCentre } from './useSelectedCentre';

/** The room where the user is signed in, else the one where they are rostered. */
export function useUserRoom(): { userRoom?: Room; isLoading: boolean } {
  const { data: reports = [], isLoading } = useRoster();
  const reportsWithRoom = reports.filter(({ currentRoom }) => currentRoom !== null);
  const report = reportsWithRoom.find(({ presence }) => presence !== null) ?? reportsWithRoom[0];
  return { userRoom: report?.currentRoom ?? undefined, isLoading };
}

/** The room with `roomId` if it is in a selected centre, else the user's own, else the first. */
export function useOpenRoom(roomId?: string): { room?: Room; hasRooms: boolean } {
  const { userRoom, isLoading } = useUserRoom();
  const rooms = useSelectedCentre().memberships.flatMap((membership) => membership.rooms);
  const defaultRoom = isLoading ? undefined : (userRoom ?? rooms[0]);
  return { room: rooms.find(({ id }) => id === roomId) ?? defaultRoom, hasRooms: rooms.length > 0 };
}
