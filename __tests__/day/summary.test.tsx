import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildUser, mockApi, renderApp } from '@/__tests__/support';

import {
  buildChildSummary,
  buildRoomSummary,
  buildSummaryReport,
  mockProposals,
  toInstant,
  YESTERDAY,
} from './fixtures';

const ava = buildChildSummary({ id: 'ava', name: 'Ava Thompson', signedOutAt: toInstant('16:45') });
const rooms = [
  buildRoomSummary('Possums', [ava]),
  buildRoomSummary('Koalas', [buildChildSummary({ isSignOutMissing: true })]),
  buildRoomSummary('Kookaburras', []),
];

async function openSummary(url = '/summary') {
  mockApi('get', '/summary', [buildSummaryReport(rooms, YESTERDAY)]);
  await renderApp({ url, user: buildUser({ role: 'roomLeader' }) });
  await screen.findByTestId('centre-section');
}

test('the summary opens on the room with a missing sign-out', async () => {
  await openSummary();

  expect(screen.getByRole('tab', { name: /^Koalas/ })).toBeSelected();
  expect(
    screen.getByText("1 child hasn't been signed out. Will usually leaves at 16:30."),
  ).toBeVisible();
});

test('Sign out proposes a sign-out on the day shown, with no time filled in', async () => {
  const proposals = mockProposals();
  await openSummary();

  await userEvent.press(screen.getByRole('button', { name: 'Sign out Will Harris' }));

  await waitFor(() => expect(proposals).toHaveLength(1));
  expect(proposals[0].body.content.items).toEqual([
    { arguments: { tool: 'sign_out_child', childId: 'will', date: YESTERDAY } },
  ]);
});

test('a child has their times, sleeps, meals, bottles and nappies', async () => {
  await openSummary('/summary?roomId=possums');

  expect(screen.getByTestId('summary-Ava Thompson')).toHaveTextContent(
    /08:40 – 16:45.*1 h 20 sleep.*3 meals.*4 nappies.*2 bottles, 210 ml/,
  );
});

test('tapping a child opens their timeline on the day shown', async () => {
  await openSummary('/summary?roomId=possums');

  await userEvent.press(screen.getByText('Ava Thompson'));

  expect(screen).toHavePathnameWithParams(`/child/ava?date=${YESTERDAY}`);
});

test('a room that nobody attended has an empty state', async () => {
  await openSummary();

  await userEvent.press(screen.getByRole('tab', { name: 'Kookaburras' }));

  expect(screen.getByText(/^No children were signed in to Kookaburras/)).toBeVisible();
});
