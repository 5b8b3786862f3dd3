import { useEffect } from 'react';

import { useDeviceServices } from '@/services/DeviceServicesContext';
import { subscribeToRequestFailures } from '@/utils/api/requests';

import { useCurrentUser } from './useCurrentUser';

export function useCrashReporting(): void {
  const { crashReporter } = useDeviceServices();
  const userId = useCurrentUser()?.id ?? null;

  useEffect(() => crashReporter.setUserId(userId), [crashReporter, userId]);

  // The report is a new error because the server's message can name a child.
  useEffect(
    () =>
      subscribeToRequestFailures(({ method, route, error }) => {
        const outcome = error.status ?? error.kind;
        crashReporter.recordError(new Error(`${method.toUpperCase()} ${route} failed: ${outcome}`));
      }),
    [crashReporter],
  );
}
