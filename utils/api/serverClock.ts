import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'serverClockOffset';
/** Smaller differences are network latency, and following them would make timers jitter. */
const TOLERANCE_MS = 2000;

let offsetMs = 0;
const offsetListeners = new Set<() => void>();

/** Converts a reading of the device clock, in epoch milliseconds, to the server's clock. */
export function toServerTime(deviceTime: number): number {
  return deviceTime + offsetMs;
}

export function getServerTime(): number {
  return toServerTime(Date.now());
}

export function syncServerClock(serverTimestamp: string): void {
  const measuredOffsetMs = Date.parse(serverTimestamp) - Date.now();
  if (Math.abs(measuredOffsetMs - offsetMs) > TOLERANCE_MS) {
    offsetMs = measuredOffsetMs;
    void AsyncStorage.setItem(STORAGE_KEY, String(offsetMs));
    offsetListeners.forEach((listener) => listener());
  }
}

export function subscribeToServerClock(listener: () => void): () => void {
  offsetListeners.add(listener);
  return () => offsetListeners.delete(listener);
}

/** Loads the last measured offset, so that timers are right after a cold start with no network. */
export async function restoreServerClock(): Promise<void> {
  offsetMs = Number(await AsyncStorage.getItem(STORAGE_KEY));
}
