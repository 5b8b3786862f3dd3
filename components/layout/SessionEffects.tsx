import { useAccountRefresh } from '@/hooks/useAccountRefresh';
import { useEmergencyRollPrefetch } from '@/hooks/useEmergencyRoll';
import { useUserRoomReminder } from '@/hooks/useSleepCheckReminder';

/** Runs the background work of a session. Mounted while a user is signed in. */
export function SessionEffects() {
  useAccountRefresh();
  useEmergencyRollPrefetch();
  useUserRoomReminder();
  return null;
}
