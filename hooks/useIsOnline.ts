import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** False when the device has no network, and when its network cannot reach the server. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
