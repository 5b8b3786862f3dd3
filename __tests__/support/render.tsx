import { screen, waitFor } from '@testing-library/react-native';
import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { useEffect } from 'react';

// With an empty Jest cache, transforming the screens inside the first test would exceed its timeout.
import '@/components';
import { AppFrame } from '@/components/layout/AppFrame';
import { AppProviders } from '@/components/layout/AppProviders';
import { createFakeServices } from '@/dev/services';
import { startTestSession } from '@/dev/startTestSession';
import { createAppStore } from '@/redux/store';
import { setSessionToken } from '@/utils/api/client';
import { closeQueryCache } from '@/utils/api/queryCache';

import { mockApi } from './api';
import { buildUser } from './users';

export const SESSION_TOKEN = 'test-token';

function MountListener({ onMount }) {
  useEffect(() => void onMount(), [onMount]);
  return null;
}

async function createRehydratedStore(services) {
  const { store, persistor } = createAppStore(services);
  await new Promise((resolve) => {
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve());
  });
  return { store, persistor };
}

async function renderRoutes(routes, options = {}) {
  const { url = '/', user = buildUser(), services = createFakeServices() } = options;
  const { centreId = user?.memberships[0]?.centre.id, isDeviceTourDone = true } = options;

  jest.useFakeTimers({ now: Date.now() });
  const { store, persistor } = await createRehydratedStore(services);
  if (user) {
    mockApi('get', '/me', user);
    await store.dispatch(
      startTestSession({ token: SESSION_TOKEN, user, centreSelection: centreId, isDeviceTourDone }),
    );
  }

  // renderRouter discards pending timers, after which redux-persist would never write again.
  await jest.advanceTimersByTimeAsync(50);

  const onMount = jest.fn();
  const result = renderRouter(routes, {
    initialUrl: url,
    wrapper: ({ children }) => (
      <AppProviders services={services} store={store} persistor={persistor}>
        {children}
        <MountListener onMount={onMount} />
      </AppProviders>
    ),
  });
  await waitFor(() => expect(onMount).toHaveBeenCalled());

  return { ...result, services, store, persistor };
}

/** Mounts the app's routes with fake device services. The user is signed in unless it is null. */
export function renderApp(options) {
  return renderRoutes('./app', options);
}

/** Mounts one element as the home route. Every other route is empty, so that links can be tested. */
export function renderWithProviders(element, options) {
  const routes = {
    _layout: () => (
      <AppFrame>
        <Stack screenOptions={{ headerShown: false }} />
      </AppFrame>
    ),
    index: () => element,
    '[...route]': () => null,
  };
  return renderRoutes(routes, options);
}

/** Discards what is in memory and keeps what is stored. */
export async function shutDownApp() {
  screen.unmount();
  // Both persisters throttle their writes.
  await jest.advanceTimersByTimeAsync(2000);
  setSessionToken(null);
  closeQueryCache();
}

/** A cold start: the session, if any, is the stored one. */
export async function restartApp(options) {
  await shutDownApp();
  return renderApp({ ...options, user: null });
}
