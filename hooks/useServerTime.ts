import { useEffect, useState } from 'react';

import { getServerTime, subscribeToServerClock } from '@/utils/api/serverClock';

/** The server's time in epoch milliseconds, updated every `intervalMs`. */
export function useServerTime(intervalMs = 15_000): number {
  const [serverTime, setServerTime] = useState(getServerTime);

  useEffect(() => {
    const updateTime = () => setServerTime(getServerTime());
    const timer = setInterval(updateTime, intervalMs);
    const unsubscribe = subscribeToServerClock(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [intervalMs]);

  return serverTime;
}
