import type { Query } from '@tanstack/react-query';

import type { ApiRoute } from '@/utils/api/types';

/** The reads that a colleague or the centre system can change. */
export const LIVE_ROUTES: ApiRoute<'get'>[] = [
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

const CARE_INDEPENDENT_ROUTES: ApiRoute<'get'>[] = [
  '/balances',
  '/contacts',
  '/emergency-roll',
  '/me',
  '/ratios',
  '/roster',
  '/team',
];

/** Returns a query filter that, with `isCareOnly`, omits the reads that care cannot change. */
export function createChangePredicate(isCareOnly = false): (query: Query) => boolean {
  return ({ queryKey }) =>
    !isCareOnly || CARE_INDEPENDENT_ROUTES.every((route) => route !== queryKey[0]);
}
