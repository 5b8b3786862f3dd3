import { queryOptions, useQueries, useQuery } from '@tanstack/react-query';

import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { rollFetched, selectCachedRoll } from '@/redux/rollSlice';
import type { AppDispatch } from '@/redux/store';
import { apiGet } from '@/utils/api/requests';

import { useBackgroundRefreshInterval } from './useBackgroundRefreshInterval';
import { useSelectedCentre } from './useSelectedCentre';

const REFRESH_INTERVAL_MS = 60_000;
/** Bounds the polling and the storage under "All my centres". Other centres load when opened. */
const MAX_PREFETCHED_CENTRES = 3;

function createRollQueryOptions(centreId: string, dispatch: AppDispatch) {
  return queryOptions({
    queryKey: ['/emergency-roll', { query: { centreId } }],
    queryFn: async ({ signal }) => {
      const reports = await apiGet('/emergency-roll', { query: { centreId }, signal });
      reports.forEach((report) => dispatch(rollFetched({ report, fetchedAt: Date.now() })));
      return reports;
    },
    refetchInterval: REFRESH_INTERVAL_MS,
    meta: { persist: false },
  });
}

/** Keeps the roll on the device, so that it opens with no connection. */
export function useEmergencyRollPrefetch(): void {
  const dispatch = useAppDispatch();
  const memberships = useSelectedCentre().memberships.slice(0, MAX_PREFETCHED_CENTRES);
  const refetchInterval = useBackgroundRefreshInterval();

  useQueries({
    queries: memberships.map(({ centre }) => ({
      ...createRollQueryOptions(centre.id, dispatch),
      refetchInterval,
    })),
  });
}

/** The latest roll that any member of the centre fetched on this device. */
export function useEmergencyRoll(centreId: string) {
  const dispatch = useAppDispatch();
  const { error, refetch } = useQuery(createRollQueryOptions(centreId, dispatch));
  const cachedRoll = useAppSelector((state) => selectCachedRoll(state, centreId));

  return { data: cachedRoll?.report, dataUpdatedAt: cachedRoll?.fetchedAt ?? 0, error, refetch };
}
