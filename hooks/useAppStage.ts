import { useAppSelector } from '@/redux/hooks';
import { selectIsDeviceTourDone } from '@/redux/preferencesSlice';

import { useCurrentUser } from './useCurrentUser';
import { useSelectedCentre } from './useSelectedCentre';

type AppStage = 'signIn' | 'centrePicker' | 'tour' | 'main';

/** The group of screens that the user can reach now. */
export function useAppStage(): AppStage {
  const user = useCurrentUser();
  const { memberships } = useSelectedCentre();
  const isDeviceTourDone = useAppSelector(selectIsDeviceTourDone);

  if (!user) return 'signIn';
  if (memberships.length === 0) return 'centrePicker';
  // A fresh install and a new colleague each see the tour once.
  return isDeviceTourDone && user.tourDone ? 'main' : 'tour';
}
