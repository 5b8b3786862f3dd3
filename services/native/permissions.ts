import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '../types';

export function toPermissionStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  // Android allows a second prompt after the first refusal.
  return canAskAgain ? 'undetermined' : 'denied';
}

export function toRequestResult({ granted }: PermissionResponse): PermissionStatus {
  return granted ? 'granted' : 'denied';
}
