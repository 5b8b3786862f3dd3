import { createContext, useContext } from 'react';

import type { DeviceServices } from './types';

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  const services = useContext(DeviceServicesContext);
  if (!services) {
    throw new Error('useDeviceServices was called outside DeviceServicesContext.');
  }
  return services;
}
