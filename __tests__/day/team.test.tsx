import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildUser, mockApi, mockApiError, renderApp } from '@/__tests__/support';

import {
  buildPresence,
  buildShift,
  buildTeamReport,
  buildWeek,
  mockProposals,
  TODAY,
  toInstant,
} from './fixtures';

const jess = { staffId: 'jess', staffName: 'Jess Carter' };
const vacantShift = buildShift({ staffId: null, staffName: null, coverage: 'vacant' });

async function openTeam(overrides = {}, url = '/team') {
  mockApi('get', '/team', [buildTeamReport(overrides)]);
  await renderApp({ url, user: buildUser({ role: 'manager' }) });
  await screen.findByTestId('centre-section');
}

test.each([
  ['12 min late', { lateShifts: [buildShift({ ...jess, startsAt: toInstant('10:30') })] }],
  ['Missed shift', { lateShifts: [buildShift({ ...jess, endsAt: toInstant('09:00') })] }],
  ['Annual leave to 9 Feb', { onLeave: [{ ...jess, type: 'Annual leave', endsOn: TODAY }] }],
  ['In charge', { signedIn: [buildPresence(jess)], responsiblePerson: { id: 'jess' } }],
  [
    'Break 6 min',
    {
      signedIn: [
        buildPresence({ ...jess, activity: 'onBreak', activityStartedAt: toInstant('10:36') }),
      ],
    },
  ],
])('a staff row says "%s"', async (expectedText, overrides) => {
  await openTeam(overrides);

  expect(screen.getByTestId('staff-Jess Carter')).toHaveTextContent(expectedText, { exact: false });
});

test.each([
  ['Move room', 'move_staff'],
  ['Make Responsible Person', 'set_responsible_person'],
  ['Sign out of shift', 'sign_out_staff'],
])('%s is proposed for the chosen staff member', async (label, tool) => {
  const proposals = mockProposals();
  await openTeam({ signedIn: [buildPresence(jess)] });

  await userEvent.press(screen.getByText('Jess Carter'));
  await userEvent.press(screen.getByText(label));

  await waitFor(() => expect(proposals).toHaveLength(1));
  expect(proposals[0].body.content.items).toEqual([{ arguments: { tool, staffId: 'jess' } }]);
});

test('the weekly roster marks a day that has a vacant shift', async () => {
  await openTeam({ week: buildWeek({ shifts: [vacantShift] }) });

  await userEvent.press(screen.getByRole('radio', { name: 'Weekly roster' }));

  expect(
    screen.getByRole('tab', { name: 'Tuesday 9 February · 1 shift needs cover' }),
  ).toBeVisible();
});

test('a link with a date opens the weekly roster on that day', async () => {
  await openTeam({ week: buildWeek({ shifts: [vacantShift] }) }, `/team?date=${TODAY}`);

  expect(screen.getByText('Vacant shift')).toBeVisible();
});

test('a day without staff has an empty state', async () => {
  await openTeam();

  expect(screen.getByText(/^Nobody is rostered or signed in today/)).toBeVisible();
});

test('an educator who opens the link is refused', async () => {
  mockApiError('get', '/team', 403);

  await renderApp({ url: '/team' });

  expect(await screen.findByText("Your account doesn't have access to that")).toBeVisible();
});
