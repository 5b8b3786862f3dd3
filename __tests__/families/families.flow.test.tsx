import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent } from '@testing-library/react-native';

import {
  advanceTime,
  buildUser,
  mockApi,
  mockApiError,
  renderApp,
  setOnline,
} from '@/__tests__/support';

import { buildBalanceReport, contactsReport } from './fixtures';

const manager = buildUser({ role: 'manager', financialAccess: true });

async function openFamilies({ user = buildUser(), report = contactsReport } = {}) {
  mockApi('get', '/contacts', [report]);
  const balanceRequests = mockApi('get', '/balances', [buildBalanceReport()]);
  await renderApp({ url: '/families', user });
  return { balanceRequests };
}

async function openSheet() {
  await userEvent.press(await screen.findByText('Noah Williams'));
}

test.each([
  ['zoe obr', "Zoë O'Brien", 'Noah Williams'],
  ['emma', 'Noah Williams', "Zoë O'Brien"],
])('searching for "%s" works offline', async (search, shownName, hiddenName) => {
  await openFamilies();
  await screen.findByText(hiddenName);
  await setOnline(false);

  await userEvent.paste(screen.getByLabelText('Search'), search);

  expect(screen.getByText(shownName)).toBeOnTheScreen();
  expect(screen.queryByText(hiddenName)).toBeNull();
});

test('the contact sheet shows health alerts', async () => {
  await openFamilies();

  await openSheet();

  expect(screen.getByText(/Own formula only/)).toBeOnTheScreen();
});

test('the contact sheet says when the centre has no health data', async () => {
  await openFamilies({ report: { ...contactsReport, hasHealthData: false } });

  await openSheet();

  expect(screen.getAllByText(/health.*loaded/i)).not.toHaveLength(0);
});

test('no balance is requested without financial access', async () => {
  const { balanceRequests } = await openFamilies();

  await openSheet();
  await advanceTime(1000);

  expect(balanceRequests).toHaveLength(0);
});

test('an educator is not offered a parent message', async () => {
  await openFamilies();

  await openSheet();

  expect(screen.queryByRole('button', { name: 'Write a parent message' })).toBeNull();
});

test('contacts are stored on the device and balances are not', async () => {
  await openFamilies({ user: manager });
  await openSheet();
  await screen.findByText('$184.50');

  await advanceTime(5000);

  const stored = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(stored).toContain('Emma Williams');
  expect(stored).not.toContain('balanceCents');
});

test('a link to the balances is refused without financial access', async () => {
  mockApiError('get', '/balances', 403);

  await renderApp({ url: '/families?view=balances' });

  expect(await screen.findByText("Your account doesn't have access to that")).toBeOnTheScreen();
});

test('a centre without children says what to do', async () => {
  await openFamilies({ report: { ...contactsReport, sheets: [] } });

  expect(await screen.findByText(/No children are enrolled yet/)).toBeOnTheScreen();
});
