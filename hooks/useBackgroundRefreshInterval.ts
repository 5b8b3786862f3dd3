import { useAppSelector } from '@/redux/hooks';
import { selectIsSubscribed } from '@/redux/liveUpdatesSlice';

const SUBSCRIBED_INTERVAL_MS = 5 * 60_000;
const UNSUBSCRIBED_INTERVAL_MS = 60_000;

/** The polling interval of a read that is not on screen, and that live updates also refetch. */
export function useBackgroundRefreshInterval(): number {
  return useAppSelector(selectIsSubscribed) ? SUBSCRIBED_INTERVAL_MS : UNSUBSCRIBED_INTERVAL_MS;
}
