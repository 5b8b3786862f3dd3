import { screen, waitFor } from '@testing-library/react-native';

import {
  buildUser,
  mockApi,
  pressButton,
  renderApp,
  restartApp,
  setOnline,
} from '@/__tests__/support';

const newUser = buildUser({ tourDone: false });

test('a fresh install shows the tour to a user who has seen it elsewhere', async () => {
  await renderApp({ isDeviceTourDone: false });

  expect(await screen.findByText('Say it, check it, done')).toBeOnTheScreen();
});

test('a new colleague sees the tour on a device that has shown it', async () => {
  await renderApp({ user: newUser });

  expect(await screen.findByText('Say it, check it, done')).toBeOnTheScreen();
});

test('the fourth card ends at Chat', async () => {
  await renderApp({ user: newUser });

  for (const name of ['Next', 'Next', 'Next', 'Get started']) await pressButton(name);

  expect(await screen.findByRole('tab', { name: 'Chat' })).toBeSelected();
});

test('skipping sets tourDone on the server', async () => {
  const requests = mockApi('patch', '/me', buildUser());
  await renderApp({ user: newUser });

  await pressButton('Skip');

  await waitFor(() => expect(requests).toMatchObject([{ body: { tourDone: true } }]));
});

test('a tour skipped offline stays skipped after a restart', async () => {
  await renderApp({ user: newUser, isDeviceTourDone: false });
  await setOnline(false);
  await pressButton('Skip');
  await setOnline(true);

  await restartApp();

  expect(await screen.findByRole('tab', { name: 'Chat' })).toBeSelected();
});

test('a tour replayed from Settings also ends at Chat', async () => {
  await renderApp({ url: '/more' });
  await pressButton(/Settings/);

  await pressButton(/Replay tour/);
  await pressButton('Skip');

  expect(await screen.findByRole('tab', { name: 'Chat' })).toBeSelected();
});
