import type { UseQueryResult } from '@tanstack/react-query';

import type { ApiResponse, ApiRoute } from '@/utils/api/types';

import { type ApiQueryOptions, useApiQuery } from './useApiQuery';
import { useSelectedCentre } from './useSelectedCentre';

/** Reads a resource for the selected centre, or for every centre under "All my centres". */
export function useCentreQuery<Route extends ApiRoute<'get'>, Data = ApiResponse<Route, 'get'>>(
  route: Route,
  options: ApiQueryOptions<Route, Data> = {},
): UseQueryResult<Data> {
  const { centreId } = useSelectedCentre();
  return useApiQuery(route, { ...options, query: Object.assign({ centreId }, options.query) });
}
