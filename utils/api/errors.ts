import i18n from '@/i18n';

import type { Schema } from './types';

export type ErrorBody = Schema<'ErrorResponse'>;

/** `http` is a refusal or failure that the API itself reported. The rest never reached it. */
type ApiErrorKind = 'http' | 'network' | 'timeout' | 'invalidResponse';

export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  readonly status?: number;
  readonly code?: ErrorBody['code'];
  readonly fieldErrors: ErrorBody['fieldErrors'];
  readonly attemptsRemaining: ErrorBody['attemptsRemaining'];
  readonly retryAfterSeconds: ErrorBody['retryAfterSeconds'];

  constructor(kind: ApiErrorKind, status?: number, body?: ErrorBody) {
    super(body?.message ?? i18n.t(`errors.${kind}`));
    this.name = 'ApiError';
    this.kind = kind;
    this.status = status;
    this.code = body?.code;
    this.fieldErrors = body?.fieldErrors ?? [];
    this.attemptsRemaining = body?.attemptsRemaining;
    this.retryAfterSeconds = body?.retryAfterSeconds;
  }
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : i18n.t('errors.http');
}

export function isForbiddenError(error: unknown): boolean {
  return error instanceof ApiError && error.kind === 'http' && error.status === 403;
}

export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && error.kind !== 'http';
}
