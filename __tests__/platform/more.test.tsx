import { screen, userEvent } from '@testing-library/react-native';

import { buildUser, renderApp } from '@/__tests__/support';

test('an educator sees neither Team nor Room summary', async () => {
  await renderApp({ url: '/more' });

  expect(screen.getByText('Morning briefing')).toBeOnTheScreen();
  expect(screen.queryByText('Team')).toBeNull();
  expect(screen.queryByText('Room summary')).toBeNull();
});

test('a room leader sees Room summary but not Team', async () => {
  await renderApp({ url: '/more', user: buildUser({ role: 'roomLeader' }) });

  expect(screen.getByText('Room summary')).toBeOnTheScreen();
  expect(screen.queryByText('Team')).toBeNull();
});

test('a manager sees Team', async () => {
  await renderApp({ url: '/more', user: buildUser({ role: 'manager' }) });

  expect(screen.getByText('Team')).toBeOnTheScreen();
});

test('a row opens its screen', async () => {
  await renderApp({ url: '/more' });

  await userEvent.press(screen.getByText('Settings'));

  expect(screen).toHavePathname('/settings');
});
