import { useCentreQuery } from './useCentreQuery';

/** The quick chips follow the time of day. */
const REFRESH_INTERVAL_MS = 5 * 60_000;

export function useCapabilities() {
  return useCentreQuery('/capabilities', { refetchInterval: REFRESH_INTERVAL_MS });
}
