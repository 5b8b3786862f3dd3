import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';

import { apiClient } from './client';
import { isConnectionError } from './errors';
import { subscribeToRequestFailures } from './requests';

const PROBE_TIMEOUT_MS = 5000;
const PROBE_INTERVAL_MS = 3000;

async function isServerReachable(): Promise<boolean> {
  try {
    await apiClient.get('/me', { timeout: PROBE_TIMEOUT_MS });
    return true;
  } catch (error) {
    // A refusal, such as 401 when signed out, is still an answer from the server.
    return !isConnectionError(error);
  }
}

/**
 * Keeps React Query's online state equal to "the API can be reached". The operating system reports
 * a lost network; a failed request reveals a network that is connected but leads nowhere. Either
 * way, the server is then probed until it answers. Returns a function that stops monitoring.
 */
export function monitorConnectivity(): () => void {
  let probeTimer: ReturnType<typeof setTimeout> | undefined;
  let isProbing = false;
  let isStopped = false;

  function updateOnlineState(isOnline: boolean): void {
    clearTimeout(probeTimer);
    onlineManager.setOnline(isOnline);
    if (!isOnline) {
      probeTimer = setTimeout(probeServer, PROBE_INTERVAL_MS);
    }
  }

  async function probeServer(): Promise<void> {
    if (isProbing) return;
    isProbing = true;
    const isReachable = await isServerReachable();
    isProbing = false;
    if (!isStopped) updateOnlineState(isReachable);
  }

  // NetInfo's own reachability check would poll a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) {
      updateOnlineState(false);
    } else if (!onlineManager.isOnline()) {
      void probeServer();
    }
  });
  const unsubscribeFromFailures = subscribeToRequestFailures(({ error }) => {
    if (isConnectionError(error)) void probeServer();
  });

  return () => {
    isStopped = true;
    clearTimeout(probeTimer);
    unsubscribeFromNetwork();
    unsubscribeFromFailures();
  };
}
