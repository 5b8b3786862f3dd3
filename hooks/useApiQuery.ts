import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { createApiQueryOptions } from '@/utils/api/queryOptions';
import type { RequestParameters } from '@/utils/api/requests';
import type { ApiParameters, ApiResponse, ApiRoute } from '@/utils/api/types';

export interface ApiQueryOptions<Route extends ApiRoute<'get'>, Data> extends Omit<
  UseQueryOptions<ApiResponse<Route, 'get'>, Error, Data>,
  'queryKey' | 'queryFn' | 'meta'
> {
  path?: RequestParameters['path'] & ApiParameters<Route, 'get'>['path'];
  query?: RequestParameters['query'] & Partial<ApiParameters<Route, 'get'>['query']>;
  /** False keeps the data in memory only. */
  persist?: boolean;
}

export function useApiQuery<Route extends ApiRoute<'get'>, Data = ApiResponse<Route, 'get'>>(
  route: Route,
  { path, query, persist, ...options }: ApiQueryOptions<Route, Data> = {},
): UseQueryResult<Data> {
  const { queryKey, queryFn } = createApiQueryOptions(route, { path, query });
  return useQuery({ queryKey: [...queryKey], queryFn, meta: { persist }, ...options });
}
