import { useAccountRefresh } from '@/hooks/useAccountRefresh';
import { useEmergencyRollPrefetch } from '@/hooks/useEmergencyRoll';
import { useFormDraftRedirect } from '@/hooks/useFormDraft';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { useUserRoomReminder } from '@/hooks/useSleepCheckReminder';

/** Runs the background work of a session. Mounted while a user is signed in. */
export function SessionEffects() {
  useAccountRefresh();
  useLiveUpdates();
  useEmergencyRollPrefetch();
  useUserRoomReminder();
  useFormDraftRedirect();
  return null;
}
