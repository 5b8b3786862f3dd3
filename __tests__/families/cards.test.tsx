import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { mockApi, renderWithProviders, setOnline } from '@/__tests__/support';
import { BalanceCard } from '@/components/card/family/BalanceCard';
import { ContactList } from '@/components/card/family/ContactList';

import { buildBalanceReport, buildContact } from './fixtures';

async function pressCall() {
  await renderWithProviders(<ContactList contacts={[buildContact()]} />);
  await userEvent.press(screen.getByRole('button', { name: 'Call Emma Williams' }));
}

test('Call opens the dialler', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true);

  await pressCall();

  expect(openURL).toHaveBeenCalledWith('tel:0491570156');
});

test('a device that cannot call shows the number to dial', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No handler for tel:'));

  await pressCall();

  expect(await screen.findByText(/dial this number on any phone/)).toBeOnTheScreen();
});

test('a contact without a number has no Call button', async () => {
  await renderWithProviders(<ContactList contacts={[buildContact({ phone: '' })]} />);

  expect(screen.getByText('Mother · no phone number')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Call/ })).toBeNull();
});

test('a collection restriction is marked', async () => {
  const contact = buildContact({ collectionRestriction: 'Court order' });

  await renderWithProviders(<ContactList contacts={[contact]} />);

  expect(screen.getByRole('alert')).toHaveTextContent('Collection restriction. Court order');
});

test.each([
  [18450, '$184.50', 'owing'],
  [-6200, '$62.00', 'in credit'],
  [0, '$0.00', 'paid up'],
])('a balance of %i cents is %s %s', async (cents, amount, label) => {
  mockApi('get', '/balances', [buildBalanceReport(cents)]);

  await renderWithProviders(<BalanceCard childId="noah" />);

  expect(await screen.findByText(amount)).toBeOnTheScreen();
  expect(screen.getByText(label)).toBeOnTheScreen();
});

test('a balance is hidden while offline', async () => {
  mockApi('get', '/balances', [buildBalanceReport()]);
  await renderWithProviders(<BalanceCard childId="noah" />);
  await screen.findByText('$184.50');

  await setOnline(false);

  expect(screen.queryByText('$184.50')).toBeNull();
});
