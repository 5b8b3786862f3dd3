import axios, { type AxiosError, type AxiosResponse } from 'axios';

import { getIdleSeconds } from '@/utils/userActivity';

import { ApiError, type ErrorBody } from './errors';
import { syncServerClock } from './serverClock';

export const REQUEST_TIMEOUT_MS = 20_000;

export const apiClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  headers: { Accept: 'application/json' },
  transitional: { clarifyTimeoutError: true },
});

let sessionToken: string | null = null;

export function setSessionToken(token: string | null): void {
  sessionToken = token;
}

export function getSessionToken(): string | null {
  return sessionToken;
}

export function setApiBaseUrl(baseUrl: string): void {
  apiClient.defaults.baseURL = baseUrl.replace(/\/$/, '');
}

export function getApiBaseUrl(): string {
  return apiClient.getUri();
}

function isErrorBody(data: unknown): data is ErrorBody {
  return typeof data === 'object' && data !== null && 'code' in data && 'message' in data;
}

function readServerTime({ headers }: AxiosResponse): void {
  if (typeof headers['x-server-time'] === 'string') {
    syncServerClock(headers['x-server-time']);
  }
}

apiClient.interceptors.request.use(
  (config) => {
    config.headers.set('X-Idle-Seconds', getIdleSeconds());
    if (sessionToken && !config.headers.hasAuthorization()) {
      config.headers.setAuthorization(`Bearer ${sessionToken}`);
    }
    return config;
  },
  null,
  // Reads the token at the call, so that a request made just before sign-out still carries it.
  { synchronous: true },
);

apiClient.interceptors.response.use(
  (response) => {
    // A captive portal answers every URL with its own page and status 200.
    const isJson = typeof response.data === 'object';
    if (response.status === 200 && !isJson) {
      throw new ApiError('invalidResponse', response.status);
    }
    readServerTime(response);
    return response;
  },
  (error: AxiosError) => {
    const { code, response } = error;
    if (code === 'ERR_CANCELED') {
      throw error;
    }
    if (!response) {
      throw new ApiError(code === 'ETIMEDOUT' ? 'timeout' : 'network');
    }
    if (!isErrorBody(response.data)) {
      throw new ApiError('invalidResponse', response.status);
    }
    readServerTime(response);
    throw new ApiError('http', response.status, response.data);
  },
);
