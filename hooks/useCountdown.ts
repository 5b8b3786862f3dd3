import { useState } from 'react';

import { getServerTime } from '@/utils/api/serverClock';

import { useServerTime } from './useServerTime';

interface Countdown {
  isRunning: boolean;
  /** The remaining time as `m:ss`. */
  remainingTime: string;
  /** Rounded up. */
  remainingMinutes: number;
  startCountdown: (durationSeconds: number) => void;
}

export function useCountdown(initialSeconds = 0): Countdown {
  const serverTime = useServerTime(500);
  const [{ startedAt, durationSeconds }, setPeriod] = useState(() => ({
    startedAt: getServerTime(),
    durationSeconds: initialSeconds,
  }));
  const elapsedSeconds = Math.max(Math.floor((serverTime - startedAt) / 1000), 0);
  const remainingSeconds = Math.max(durationSeconds - elapsedSeconds, 0);
  const paddedSeconds = String(remainingSeconds % 60).padStart(2, '0');

  return {
    isRunning: remainingSeconds > 0,
    remainingTime: `${Math.floor(remainingSeconds / 60)}:${paddedSeconds}`,
    remainingMinutes: Math.ceil(remainingSeconds / 60),
    startCountdown: (seconds) =>
      setPeriod({ startedAt: getServerTime(), durationSeconds: seconds }),
  };
}
