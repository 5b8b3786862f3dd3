import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { noah, zoe } from '@/__tests__/families/fixtures';
import { mockApi, pressButton, renderWithProviders } from '@/__tests__/support';
import { SendActionCard } from '@/components/card/send/SendActionCard';

import { incident, message, mockSendAction, ticket } from './fixtures';

async function renderCard(content) {
  const api = mockSendAction(content);
  await renderWithProviders(<SendActionCard action={api.action} />);
  return api;
}

test('a message card lists every recipient', async () => {
  await renderCard(message);

  expect(screen.getByText('Emma Williams, Josh Williams')).toBeOnTheScreen();
});

test('a failed message keeps its text and offers Retry', async () => {
  const { action } = await renderCard(message);
  mockApi('post', '/actions/:id/confirm', { ...action, state: 'failed', error: 'It is down.' });

  await pressButton('Confirm');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeEnabled();
  expect(screen.getByRole('alert')).toHaveTextContent('Not sent. It is down.');
  expect(screen.getByText(message.preview)).toBeOnTheScreen();
});

test('choosing between two children lets the server select the recipients', async () => {
  const ambiguousChildren = [{ candidateIds: ['noah', 'zoe'] }];
  const { updates } = await renderCard({
    ...message,
    arguments: { ...message.arguments, childIds: [], contactIds: [], ambiguousChildren },
    candidates: [noah, zoe],
  });

  await userEvent.press(screen.getByRole('radio', { name: /Zoë/ }));

  await waitFor(() => expect(updates).toHaveLength(1));
  expect(updates[0].body.content).toMatchObject({
    childIds: ['zoe'],
    ambiguousChildren: [],
    contactIds: null,
  });
});

test('an incident card marks the fields that were not stated', async () => {
  await renderCard(incident);

  expect(screen.getAllByText('Not stated')).toHaveLength(4);
});

test("Edit opens the action's form", async () => {
  const { action } = await renderCard(incident);

  await pressButton('Edit');

  expect(screen).toHavePathnameWithParams(`/incident?actionId=${action.id}`);
});

test('a logged ticket shows its number', async () => {
  await renderCard({ ...ticket, ticketNumber: 'HD-7' });

  await pressButton('Confirm');

  expect(await screen.findByText('Ticket HD-7')).toBeOnTheScreen();
});
