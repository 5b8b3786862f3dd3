import { apiClient, getSessionToken } from './client';
import { ApiError } from './errors';
import type { ApiBody, ApiParameters, ApiResponse, ApiRoute, HttpMethod } from './types';

export interface RequestParameters {
  path?: object;
  query?: object;
}

interface RequestOptions extends RequestParameters {
  body?: unknown;
  signal?: AbortSignal;
  timeoutMs?: number;
  /** Authenticates with this token instead of the current session's. */
  token?: string;
}

interface RequestFailure {
  method: HttpMethod;
  /** The route template, such as `/actions/{id}`: it contains no ids or user text. */
  route: string;
  error: ApiError;
  /** Whether the request carried the token of the session that is active now. */
  isCurrentSession: boolean;
}

type FailureListener = (failure: RequestFailure) => void;

const failureListeners = new Set<FailureListener>();

export function subscribeToRequestFailures(listener: FailureListener): () => void {
  failureListeners.add(listener);
  return () => failureListeners.delete(listener);
}

function buildUrl(route: string, pathParameters: object = {}): string {
  return Object.entries(pathParameters).reduce(
    (url, [name, value]) => url.replace(`{${name}}`, encodeURIComponent(value)),
    route,
  );
}

export async function sendRequest<Result>(
  method: HttpMethod,
  route: string,
  { path, query, body, signal, timeoutMs, token }: RequestOptions = {},
): Promise<Result> {
  const requestToken = token ?? getSessionToken();
  try {
    const response = await apiClient.request<Result>({
      method,
      url: buildUrl(route, path),
      params: query,
      data: body,
      signal,
      timeout: timeoutMs,
      headers: token ? { Authorization: `Bearer ${token}` } : undefined,
    });
    return response.data;
  } catch (error) {
    if (error instanceof ApiError) {
      const isCurrentSession = requestToken !== null && requestToken === getSessionToken();
      failureListeners.forEach((listener) => listener({ method, route, error, isCurrentSession }));
    }
    throw error;
  }
}

export function apiGet<Route extends ApiRoute<'get'>>(
  route: Route,
  options?: RequestOptions & ApiParameters<Route, 'get'>,
): Promise<ApiResponse<Route, 'get'>> {
  return sendRequest('get', route, options);
}

export function apiPost<Route extends ApiRoute<'post'>>(
  route: Route,
  options?: RequestOptions & ApiParameters<Route, 'post'> & { body?: ApiBody<Route, 'post'> },
): Promise<ApiResponse<Route, 'post'>> {
  return sendRequest('post', route, options);
}

export function apiPatch<Route extends ApiRoute<'patch'>>(
  route: Route,
  options: RequestOptions & ApiParameters<Route, 'patch'> & { body: ApiBody<Route, 'patch'> },
): Promise<ApiResponse<Route, 'patch'>> {
  return sendRequest('patch', route, options);
}

export function apiUpload<Route extends ApiRoute<'post'>>(
  route: Route,
  formData: FormData,
  options?: RequestOptions & ApiParameters<Route, 'post'>,
): Promise<ApiResponse<Route, 'post'>> {
  return sendRequest('post', route, { ...options, body: formData });
}
