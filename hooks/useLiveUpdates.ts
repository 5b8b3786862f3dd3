import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useAppDispatch } from '@/redux/hooks';
import { subscriptionChanged } from '@/redux/liveUpdatesSlice';
import { createRefetchQueue } from '@/utils/liveUpdates/refetchQueue';
import { subscribeToCentreChanges } from '@/utils/liveUpdates/socket';

import { useCurrentUser } from './useCurrentUser';
import { useIsOnline } from './useIsOnline';
import { useMemberships } from './useMemberships';

/** Refetches a centre's data when it changes, while the app is online and in the foreground. */
export function useLiveUpdates(): void {
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const userId = useCurrentUser()?.id;
  // A string, so that only a change of centres reopens the socket.
  const centreIdList = useMemberships()
    .map(({ centre }) => centre.id)
    .join(',');

  useEffect(() => {
    if (!userId || !isOnline || !isForeground) return;
    const refetchChanges = createRefetchQueue(queryClient);
    const unsubscribe = subscribeToCentreChanges({
      onChange: (change) => refetchChanges([change]),
      onSubscribe: (isReconnection) => {
        dispatch(subscriptionChanged(true));
        if (!isReconnection) return;
        const centreIds = centreIdList.split(',');
        refetchChanges(centreIds.map((centreId) => ({ centreId, isCareOnly: false })));
      },
      onClose: (isAccessDenied) => {
        dispatch(subscriptionChanged(false));
        // The response either ends the session or brings the remaining memberships.
        if (isAccessDenied) void queryClient.invalidateQueries({ queryKey: ['/me'] });
      },
    });
    return () => {
      unsubscribe();
      dispatch(subscriptionChanged(false));
    };
  }, [centreIdList, dispatch, isForeground, isOnline, queryClient, userId]);
}
