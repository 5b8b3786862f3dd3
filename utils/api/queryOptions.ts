import { queryOptions } from '@tanstack/react-query';

import { type RequestParameters, sendRequest } from './requests';
import type { ApiResponse, ApiRoute } from './types';

/** The key starts with the route, so `{ queryKey: [route] }` matches every query of a resource. */
export function createApiQueryOptions<Route extends ApiRoute<'get'>>(
  route: Route,
  { path = {}, query = {} }: RequestParameters = {},
) {
  const queryKey: readonly unknown[] = [route, { path, query }];
  return queryOptions({
    queryKey,
    queryFn: ({ signal }) =>
      sendRequest<ApiResponse<Route, 'get'>>('get', route, { path, query, signal }),
  });
}
