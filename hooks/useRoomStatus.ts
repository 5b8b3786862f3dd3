import type { RoomStatusReport } from '@/utils/room/types';

import { useApiQuery } from './useApiQuery';

const REFRESH_INTERVAL_MS = 60_000;

function selectRoom([report]: RoomStatusReport[]) {
  const status = report?.rooms[0];
  if (!status) throw new Error('GET /room-status returned no room for roomId.');
  return { status, hasHealthData: report.hasHealthData };
}

/** Care falls due with no change on the server to announce it, so the Room tab polls. */
export function useRoomStatus(roomId: string | undefined, { isPolling = false } = {}) {
  return useApiQuery('/room-status', {
    query: { roomId },
    enabled: roomId !== undefined,
    select: selectRoom,
    refetchInterval: isPolling && REFRESH_INTERVAL_MS,
  });
}
