import { useAccountRefresh } from '@/hooks/useAccountRefresh';

/** Runs the background work of a session. Mounted while a user is signed in. */
export function SessionEffects() {
  useAccountRefresh();
  return null;
}
