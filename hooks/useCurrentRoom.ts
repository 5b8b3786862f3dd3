import type { Room } from '@/utils/actions/types';
import type { CentreRoom } from '@/utils/room/types';

import { useBackgroundRefreshInterval } from './useBackgroundRefreshInterval';
import { useRoster } from './useDayReports';
import { useSelectedCentre } from './useSelectedCentre';

/** The room where the user is signed in, else the one where they are rostered. */
export function useUserRoom(): { userRoom?: Room; isLoading: boolean } {
  const { data: reports = [], isLoading, isFetched } = useRoster(useBackgroundRefreshInterval());
  const reportsWithRoom = reports.filter(({ currentRoom }) => currentRoom !== null);
  const report = reportsWithRoom.find(({ presence }) => presence !== null) ?? reportsWithRoom[0];
  // A retry after an error is not loading: the Room tab would unmount, and retry again on mount.
  return { userRoom: report?.currentRoom ?? undefined, isLoading: isLoading && !isFetched };
}

/** The room with `roomId` if it is in a selected centre, else the user's own, else the first. */
export function useOpenRoom(roomId?: string): { openRoom?: CentreRoom; isLoading: boolean } {
  const { userRoom, isLoading } = useUserRoom();
  const centreRooms = useSelectedCentre().memberships.flatMap(({ centre, rooms }) =>
    rooms.map((room) => ({ centre, room })),
  );
  const findRoom = (id?: string) => centreRooms.find(({ room }) => room.id === id);
  const defaultRoom = isLoading ? undefined : (findRoom(userRoom?.id) ?? centreRooms.at(0));

  return { openRoom: findRoom(roomId) ?? defaultRoom, isLoading };
}
