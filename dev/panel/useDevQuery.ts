import { useQuery, type UseQueryResult } from '@tanstack/react-query';

const POLL_INTERVAL_MS = 2000;

/** Polls a dev route, also while the app is offline, so that the simulation can be switched off. */
export function useDevQuery<Data>(
  name: string,
  queryFn: () => Promise<Data>,
): UseQueryResult<Data> {
  return useQuery({
    queryKey: ['dev', name],
    queryFn,
    networkMode: 'always',
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
    meta: { persist: false },
  });
}
