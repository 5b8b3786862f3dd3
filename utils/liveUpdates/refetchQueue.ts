import type { QueryClient } from '@tanstack/react-query';

import type { ApiRoute } from '@/utils/api/types';

const MIN_REFETCH_INTERVAL_MS = 500;

/** The reads that a colleague or the centre system can change. */
const LIVE_ROUTES: ApiRoute<'get'>[] = [
  '/balances',
  '/briefing',
  '/children/{id}/status',
  '/contacts',
  '/emergency-roll',
  '/ratios',
  '/room-status',
  '/roster',
  '/summary',
  '/team',
];

function invalidateCentres(queryClient: QueryClient, centreIds: string[]): Promise<unknown> {
  // A query with no centreId may hold any centre's data.
  const queryKeys = [...centreIds, undefined].flatMap((centreId) =>
    LIVE_ROUTES.map((route) => [route, { query: { centreId } }]),
  );
  return Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

/**
 * Returns a function that refetches the observed queries of the given centres, and marks their
 * other queries stale. The first call runs at once; calls during a run share one following run.
 */
export function createRefetchQueue(queryClient: QueryClient): (centreIds: string[]) => void {
  const pendingIds = new Set<string>();
  let isRunning = false;

  async function drainQueue(): Promise<void> {
    isRunning = true;
    while (pendingIds.size > 0) {
      const centreIds = [...pendingIds];
      pendingIds.clear();
      await Promise.all([
        invalidateCentres(queryClient, centreIds),
        new Promise((resolve) => setTimeout(resolve, MIN_REFETCH_INTERVAL_MS)),
      ]);
    }
    isRunning = false;
  }

  return (centreIds) => {
    centreIds.forEach((centreId) => pendingIds.add(centreId));
    if (!isRunning) void drainQueue();
  };
}
