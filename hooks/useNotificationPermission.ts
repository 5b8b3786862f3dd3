import { useQuery } from '@tanstack/react-query';

import { useDeviceServices } from '@/services/DeviceServicesContext';

/** A query, so that it is read again when the user comes back from the system settings. */
export function useNotificationPermission() {
  const { notifications } = useDeviceServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.getPermission(),
    networkMode: 'always',
    staleTime: 0,
    meta: { persist: false },
  });

  async function requestPermission() {
    await notifications.requestPermission();
    await refetch();
  }

  return { permission, requestPermission };
}
