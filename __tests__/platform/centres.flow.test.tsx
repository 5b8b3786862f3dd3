import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import {
  buildMembership,
  buildTwoCentreManager,
  buildUser,
  mockApi,
  mockApiError,
  renderApp,
  restartApp,
} from '@/__tests__/support';
import { apiGet } from '@/utils/api/requests';

const manager = buildTwoCentreManager();

async function switchCentre(name) {
  await userEvent.press(screen.getByRole('button', { name: 'Switch centre' }));
  await userEvent.press(screen.getByRole('radio', { name }));
}

async function changeAccountOnServer(user) {
  mockApi('get', '/me', user);
  mockApiError('get', '/centres', 403);
  await expect(apiGet('/centres')).rejects.toMatchObject({ status: 403 });
}

test('a user with two centres picks one and arrives at Chat', async () => {
  await renderApp({ user: manager, centreId: null });

  await userEvent.press(await screen.findByRole('button', { name: /Riverside/ }));

  expect(await screen.findByRole('tab', { name: 'Chat' })).toBeSelected();
});

test('a user with one centre skips the picker', async () => {
  await renderApp({ centreId: null });

  expect(await screen.findByRole('tab', { name: 'Chat' })).toBeSelected();
});

test('a user with one centre has no switch button', async () => {
  await renderApp({ url: '/more' });

  expect(screen.queryByRole('button', { name: 'Switch centre' })).toBeNull();
});

test('a user with no centre is told whom to ask', async () => {
  await renderApp({ user: buildUser({ memberships: [] }) });

  expect(await screen.findByText(/Ask your centre manager/)).toBeOnTheScreen();
});

test.each([
  [/Riverside/, { centreId: 'riverside' }],
  [/All my centres/, {}],
])('switching to %s scopes reads to %j', async (name, expectedQuery) => {
  const requests = mockApi('get', '/ratios', []);
  await renderApp({ user: manager, url: '/more' });

  await switchCentre(name);

  await waitFor(() => expect(requests.at(-1)?.query).toEqual(expectedQuery));
});

test('the selected centre survives a restart', async () => {
  await renderApp({ user: manager, url: '/more' });
  await switchCentre(/Riverside/);

  await restartApp({ url: '/more' });

  expect(screen.getByText('Riverside')).toBeOnTheScreen();
});

test('a role changed on the server hides its screens after the next refusal', async () => {
  await renderApp({ user: buildUser({ role: 'manager' }), url: '/more' });

  await changeAccountOnServer(buildUser({ role: 'educator' }));

  await waitFor(() => expect(screen.queryByText('Team')).toBeNull());
});

test('removal from the selected centre falls back to the remaining one', async () => {
  await renderApp({ user: manager, centreId: 'riverside', url: '/more' });

  await changeAccountOnServer({ ...manager, memberships: [buildMembership()] });

  expect(await screen.findByText('Banksia Street')).toBeOnTheScreen();
});

test("Android's back button closes the switcher and stays on the screen", async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp({ user: manager, url: '/more' });
  await userEvent.press(screen.getByRole('button', { name: 'Switch centre' }));

  // React Native calls the newest listener first.
  const [, pressBack] = addBackListener.mock.lastCall;
  act(() => expect(pressBack()).toBe(true));

  expect(screen.queryByText('All my centres')).toBeNull();
});
