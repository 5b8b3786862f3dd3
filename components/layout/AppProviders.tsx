import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as ReduxProvider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import i18n from '@/i18n';
import type { PersistedStore } from '@/redux/store';
import { DeviceServicesContext } from '@/services/DeviceServicesContext';
import type { DeviceServices } from '@/services/types';
import { queryClient } from '@/utils/api/queryClient';

import { ActivityTracker } from './ActivityTracker';
import { StartupGate } from './StartupGate';

interface AppProvidersProps extends PersistedStore {
  services: DeviceServices;
  children: ReactNode;
}

export function AppProviders({ services, store, persistor, children }: AppProvidersProps) {
  return (
    <DeviceServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <ReduxProvider store={store}>
          <QueryClientProvider client={queryClient}>
            <GestureHandlerRootView>
              <SafeAreaProvider>
                <KeyboardProvider>
                  <PersistGate persistor={persistor}>
                    <StartupGate>
                      <ActivityTracker>{children}</ActivityTracker>
                    </StartupGate>
                  </PersistGate>
                </KeyboardProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </QueryClientProvider>
        </ReduxProvider>
      </I18nextProvider>
    </DeviceServicesContext>
  );
}
