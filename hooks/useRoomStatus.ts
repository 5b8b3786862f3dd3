import { useCentreQuery } from './useCentreQuery';

const REFRESH_INTERVAL_MS = 60_000;

/** Care falls due with no change on the server to announce it, so the Room tab polls. */
export function useRoomStatus({ isPolling = false } = {}) {
  return useCentreQuery('/room-status', { refetchInterval: isPolling && REFRESH_INTERVAL_MS });
}
