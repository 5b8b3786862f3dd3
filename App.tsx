import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useState } from 'react';

import { AppProviders } from '@/components/layout/AppProviders';
import { createAppStore } from '@/redux/store';
import type { DeviceServices } from '@/services/types';

void SplashScreen.preventAutoHideAsync();

const routes = require.context('./app');

interface AppProps {
  services: DeviceServices;
  /** Rendered over the screens, inside the providers. */
  children?: ReactNode;
}

export function App({ services, children }: AppProps) {
  const [persistedStore] = useState(() => createAppStore(services));

  return (
    <AppProviders services={services} {...persistedStore}>
      <ExpoRoot context={routes} />
      {children}
    </AppProviders>
  );
}
