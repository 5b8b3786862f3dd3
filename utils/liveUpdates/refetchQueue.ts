import type { QueryClient } from '@tanstack/react-query';

import { createChangePredicate, LIVE_ROUTES } from './routes';
import type { CentreChange } from './socket';

const MIN_REFETCH_INTERVAL_MS = 500;

function invalidateChanges(queryClient: QueryClient, changes: CentreChange[]): Promise<unknown> {
  const centreIds = new Set(changes.map(({ centreId }) => centreId));
  const predicate = createChangePredicate(changes.every(({ isCareOnly }) => isCareOnly));
  // A query with no centreId may hold any centre's data.
  const queryKeys = [...centreIds, undefined].flatMap((centreId) =>
    LIVE_ROUTES.map((route) => [route, { query: { centreId } }]),
  );
  return Promise.all(
    queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey, predicate })),
  );
}

/**
 * Returns a function that refetches the observed queries that `changes` can affect, and marks the
 * unobserved ones stale. The first call runs at once; calls during a run share one following run.
 */
export function createRefetchQueue(queryClient: QueryClient): (changes: CentreChange[]) => void {
  const pendingChanges: CentreChange[] = [];
  let isRunning = false;

  async function drainQueue(): Promise<void> {
    isRunning = true;
    while (pendingChanges.length > 0) {
      await Promise.all([
        invalidateChanges(queryClient, pendingChanges.splice(0)),
        new Promise((resolve) => setTimeout(resolve, MIN_REFETCH_INTERVAL_MS)),
      ]);
    }
    isRunning = false;
  }

  return (changes) => {
    pendingChanges.push(...changes);
    if (!isRunning) void drainQueue();
  };
}
