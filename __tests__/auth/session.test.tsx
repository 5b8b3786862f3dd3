import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { hoursToMilliseconds } from 'date-fns';

import {
  buildUser,
  createFakeServices,
  FakeWebSocket,
  mockApi,
  mockApiError,
  renderApp,
  restartApp,
  SESSION_TOKEN,
  setAppState,
  setOnline,
} from '@/__tests__/support';
import { activityRecorded } from '@/redux/sessionSlice';
import { apiGet } from '@/utils/api/requests';
import { endSession } from '@/utils/session';

test('an expired session returns to sign-in with an explanation', async () => {
  await renderApp({ url: '/settings' });
  mockApiError('get', '/team', 401, { code: 'session_expired' });

  await act(() => Promise.allSettled([apiGet('/team')]));

  expect(await screen.findByText(/after 12 hours without use/)).toBeOnTheScreen();
});

test('a session idle for 12 hours expires with no connection', async () => {
  const { store } = await renderApp({ url: '/settings' });
  await setOnline(false);
  act(() => void store.dispatch(activityRecorded(Date.now() - hoursToMilliseconds(12))));

  await restartApp();

  expect(await screen.findByText(/after 12 hours without use/)).toBeOnTheScreen();
});

test('signing out revokes the token on the server', async () => {
  const requests = mockApi('post', '/auth/logout', undefined);
  const { store } = await renderApp({ url: '/settings' });

  await act(() => store.dispatch(endSession('signedOut')));

  await waitFor(() => expect(requests[0]?.headers.authorization).toBe(`Bearer ${SESSION_TOKEN}`));
});

test('signing out with no connection still erases the token', async () => {
  const { store } = await renderApp({ url: '/settings' });
  await setOnline(false);

  await act(() => store.dispatch(endSession('signedOut')));

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(entries)).not.toContain(SESSION_TOKEN);
});

test('a manager who is made an educator loses Team on the next refused request', async () => {
  await renderApp({ url: '/more', user: buildUser({ role: 'manager' }) });
  await screen.findByText('Team');
  mockApi('get', '/me', buildUser({ role: 'educator' }));
  mockApiError('get', '/team', 403);

  await act(() => Promise.allSettled([apiGet('/team')]));

  await waitFor(() => expect(screen.queryByText('Team')).toBeNull());
});

test('the app launches when the keystore cannot erase an expired session', async () => {
  const { store } = await renderApp({ url: '/settings' });
  act(() => void store.dispatch(activityRecorded(Date.now() - hoursToMilliseconds(12))));
  const services = createFakeServices();
  services.secureStorage.deleteItem = () => Promise.reject(new Error('Keystore unavailable'));

  await restartApp({ services });

  expect(await screen.findByText('Welcome to Gumleaf')).toBeOnTheScreen();
});

test('live updates resume when the app is remounted after time in the background', async () => {
  await renderApp({ url: '/settings' });
  await setAppState('background');

  await restartApp();

  expect(FakeWebSocket.instances.at(-1).isClosed).toBe(false);
});
