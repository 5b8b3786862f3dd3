import { screen, waitFor } from '@testing-library/react-native';

import { buildEntry } from '@/__tests__/actions/fixtures';
import { buildContact, contactsReport } from '@/__tests__/families/fixtures';
import { buildRollReport } from '@/__tests__/safety/rollReport';
import {
  mockApi,
  mockApiError,
  pressButton,
  renderApp,
  restartApp,
  setOnline,
} from '@/__tests__/support';

import { buildChildReport, noah } from './fixtures';

async function renderChild(timeline, url = '/child/noah') {
  const requests = mockApi('get', '/children/:id/status', buildChildReport({ timeline }));
  await renderApp({ url });
  await screen.findByText('Noah Williams');
  return requests;
}

test('a timeline row shows the record and who made it', async () => {
  await renderChild([buildEntry()]);

  expect(screen.getByText('Bottle · 120 ml')).toBeOnTheScreen();
  expect(screen.getByText('by Priya Nair')).toBeOnTheScreen();
});

test('the date parameter loads that day', async () => {
  const requests = await renderChild([], '/child/noah?date=2027-02-08');

  expect(requests[0].query).toEqual({ date: '2027-02-08' });
});

test('a day without records has an empty state', async () => {
  await renderChild([]);

  expect(screen.getByText(/Nothing has been recorded for Noah/)).toBeOnTheScreen();
});

test.each([
  ['Correct', 'update_record'],
  ['Remove', 'void_record'],
])('%s proposes %s for the row', async (label, tool) => {
  const proposals = mockApiError('post', '/actions', 500);
  await renderChild([buildEntry()]);

  await pressButton(/Bottle · 120 ml/);
  await pressButton(new RegExp(label));

  await waitFor(() => expect(proposals).toHaveLength(1));
  expect(proposals[0].body.content.items).toEqual([{ arguments: { tool, recordId: 'record-1' } }]);
});

test('a record that the user may not correct is not a button', async () => {
  await renderChild([buildEntry({ canCorrect: false })]);

  expect(screen.queryByRole('button', { name: /Bottle · 120 ml/ })).toBeNull();
});

test('a collection restriction is shown without opening Contacts', async () => {
  const contact = buildContact({ name: 'Craig Brown', collectionRestriction: 'Court order.' });
  const sheets = [{ ...contactsReport.sheets[0], contacts: [contact] }];
  mockApi('get', '/contacts', [{ ...contactsReport, sheets }]);
  const child = { ...noah, hasCollectionRestriction: true };
  mockApi('get', '/children/:id/status', buildChildReport({ child }));

  await renderApp({ url: '/child/noah' });

  expect(await screen.findByText('Collection restriction: Craig Brown.')).toBeOnTheScreen();
});

test('offline, a child who was never opened shows the alerts from the emergency roll', async () => {
  mockApi('get', '/emergency-roll', [buildRollReport()]);
  await renderApp({ url: '/emergency-roll' });
  await screen.findByText('Noah Williams');
  await setOnline(false);

  await restartApp({ url: '/child/noah' });

  expect(await screen.findByText("Cow's milk allergy. Own formula.")).toBeOnTheScreen();
});
