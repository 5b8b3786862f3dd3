import { act, screen } from '@testing-library/react-native';
import { hoursToMilliseconds, minutesToMilliseconds } from 'date-fns';
import { router } from 'expo-router';

import { buildRollReport } from '@/__tests__/safety/rollReport';
import {
  buildMembership,
  buildUser,
  mockApi,
  pressButton,
  renderApp,
  restartApp,
  riverside,
  setAppState,
  setOnline,
} from '@/__tests__/support';
import { selectStoredSessions } from '@/redux/sessionSlice';
import { getSessionToken } from '@/utils/api/client';
import { queryClient } from '@/utils/api/queryClient';

import {
  advanceIdleTime,
  choosePin,
  enableSharedDevice,
  enterPin,
  jess,
  PIN,
  renderSharedDevice,
  switchToNewUser,
  unlockAs,
} from './sharedDevice';
import { signInAs } from './signIn';

async function openRollOfflineAs(user) {
  mockApi('get', '/emergency-roll', [buildRollReport()]);
  const { store } = await renderSharedDevice();
  await setOnline(false);
  await switchToNewUser(store, user);
  act(() => router.push('/emergency-roll'));
}

test('the current name is shown above the screens', async () => {
  await renderSharedDevice();

  expect(screen.getByTestId('current-user-bar')).toHaveTextContent(/Priya Nair/);
});

test('a PIN that is repeated differently must be chosen again', async () => {
  await enableSharedDevice();

  await enterPin(PIN);
  await enterPin('1111');

  expect(screen.getByText("Those didn't match. Start again.")).toBeOnTheScreen();
});

test('the PIN unlocks after a restart with no connection', async () => {
  await renderSharedDevice();
  await setOnline(false);
  await restartApp();

  await unlockAs('Priya Nair');

  expect(await screen.findByTestId('current-user-bar')).toBeOnTheScreen();
});

test('five wrong PINs erase the session, counted across a restart', async () => {
  const { services } = await renderSharedDevice();
  await pressButton('Lock');
  await pressButton('Priya Nair');
  for (let attempt = 0; attempt < 4; attempt++) await enterPin('1111');
  await screen.findByText('Wrong PIN. 1 try left.');
  await restartApp();
  await pressButton('Priya Nair');

  await enterPin('1111');

  expect(await screen.findByText(/signed out of this device/)).toBeOnTheScreen();
  expect(await services.secureStorage.getItem('sessionToken.priya')).toBeNull();
});

test.each([
  ['an educator', 15, {}],
  ['a manager', 2, { role: 'manager' }],
  ['a user with financial access', 2, { financialAccess: true }],
])('%s is locked after %i idle minutes', async (_description, minutes, overrides) => {
  await renderSharedDevice(buildUser(overrides));

  await advanceIdleTime(minutesToMilliseconds(minutes - 1));
  expect(screen.getByTestId('current-user-bar')).toBeOnTheScreen();

  await advanceIdleTime(minutesToMilliseconds(1));
  expect(await screen.findByText("Who's this?")).toBeOnTheScreen();
});

test('time in the background locks the device on return', async () => {
  await renderSharedDevice();
  await setAppState('background');
  jest.setSystemTime(Date.now() + minutesToMilliseconds(15));

  await setAppState('active');

  expect(screen.queryByTestId('current-user-bar')).toBeNull();
});

test('a personal device does not lock', async () => {
  await renderApp({ url: '/settings' });

  await advanceIdleTime(hoursToMilliseconds(1));

  expect(screen.getByText('Shared device')).toBeOnTheScreen();
});

test('a locked session is erased after 12 idle hours', async () => {
  await renderSharedDevice();
  await pressButton('Lock');

  await advanceIdleTime(hoursToMilliseconds(12));

  expect(await screen.findByText('Welcome to Gumleaf')).toBeOnTheScreen();
});

test("a colleague gets neither the previous user's token nor their cached data", async () => {
  await renderSharedDevice(buildUser({ role: 'manager' }));
  queryClient.setQueryData(['/team'], 'manager data');
  await pressButton('Lock');
  await pressButton("I'm not on the list");

  await signInAs(jess);
  await choosePin();

  expect(getSessionToken()).toBe('token-jess');
  expect(queryClient.getQueryData(['/team'])).toBeUndefined();
});

test('the cached emergency roll is shared with a member of the same centre', async () => {
  await openRollOfflineAs(jess);

  expect(await screen.findByText('Ava Thompson')).toBeOnTheScreen();
});

test('the cached emergency roll is hidden from a member of another centre', async () => {
  await openRollOfflineAs({ ...jess, memberships: [buildMembership({ centre: riverside })] });

  expect(await screen.findByTestId('emergency-roll')).toHaveTextContent(
    /isn't saved on this device/,
  );
});

test('turning the setting off signs out everyone else', async () => {
  const { store } = await renderSharedDevice();
  await switchToNewUser(store, jess);
  act(() => router.push('/settings'));

  await pressButton(/Shared device/);
  await pressButton('Turn off');

  await screen.findByText('Off');
  expect(selectStoredSessions(store.getState()).map(({ user }) => user.id)).toEqual(['jess']);
});
