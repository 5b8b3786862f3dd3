import { screen, userEvent } from '@testing-library/react-native';

import { buildTwoCentreManager, renderApp, restartApp } from '@/__tests__/support';

test('the account and its role at each centre are listed', async () => {
  await renderApp({ url: '/settings', user: buildTwoCentreManager() });

  expect(screen.getByText('Sarah Doyle')).toBeOnTheScreen();
  expect(screen.getByText('Riverside')).toBeOnTheScreen();
  expect(screen.getAllByText('Centre manager · Financial access')).toHaveLength(2);
});

test('the voice language survives a restart', async () => {
  await renderApp({ url: '/settings' });
  await userEvent.press(screen.getByText('Voice language'));
  await userEvent.press(screen.getByText('English (India)'));

  await restartApp({ url: '/settings' });

  expect(screen.getByText('English (India)')).toBeOnTheScreen();
});

test('signing out returns to Sign-in', async () => {
  await renderApp({ url: '/settings' });

  await userEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  await userEvent.press(screen.getByRole('button', { name: 'Yes, sign out' }));

  expect(await screen.findByText('Welcome to Gumleaf')).toBeOnTheScreen();
});

test('a link to Settings opens Sign-in when signed out', async () => {
  await renderApp({ url: '/settings', user: null });

  expect(await screen.findByText('Welcome to Gumleaf')).toBeOnTheScreen();
});
