import { useEffect } from 'react';

import { useAppDispatch } from '@/redux/hooks';
import { userRefreshed } from '@/redux/sessionSlice';
import { isForbiddenError } from '@/utils/api/errors';
import { subscribeToRequestFailures } from '@/utils/api/requests';

import { useApiQuery } from './useApiQuery';

const REFRESH_INTERVAL_MS = 5 * 60 * 1000;

/** Keeps the stored user, with their centres and permissions, equal to the server's. */
export function useAccountRefresh(): void {
  const dispatch = useAppDispatch();
  const { data: user, refetch } = useApiQuery('/me', {
    persist: false,
    refetchInterval: REFRESH_INTERVAL_MS,
  });

  useEffect(() => {
    if (user) dispatch(userRefreshed(user));
  }, [dispatch, user]);

  // The app offers only what the user's permissions allow, so a refusal means that they changed.
  useEffect(
    () =>
      subscribeToRequestFailures(({ route, error }) => {
        if (route !== '/me' && isForbiddenError(error)) void refetch();
      }),
    [refetch],
  );
}
