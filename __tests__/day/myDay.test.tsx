import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  buildTwoCentreManager,
  mockApi,
  mockApiError,
  renderApp,
  riverside,
} from '@/__tests__/support';

import {
  buildPresence,
  buildRosterReport,
  buildShift,
  buildWeek,
  mockProposals,
  setServerTimeToReportTime,
  TODAY,
  toInstant,
  YESTERDAY,
} from './fixtures';

const onBreak = buildPresence({ activity: 'onBreak', activityStartedAt: toInstant('10:36') });

async function openMyDay(overrides = {}, options = {}) {
  mockApi('get', '/roster', [buildRosterReport(overrides)]);
  await renderApp({ url: '/my-day', ...options });
  await screen.findByTestId('shift-card');
  setServerTimeToReportTime();
}

async function pressAndReadProposal(name) {
  const proposals = mockProposals();
  await userEvent.press(screen.getByRole('button', { name }));
  await waitFor(() => expect(proposals).toHaveLength(1));
  return proposals[0].body;
}

test.each([
  ['3 h 44 min so far · no break yet', {}],
  ['3 h 44 min so far · 30 min break', { breakMinutes: 30 }],
  ['6 min so far · then Possums', { presence: onBreak }],
  ['Your shift has started. Sign in to be counted.', { presence: null }],
  ['Done for the day', { presence: null, signedOutAt: toInstant('10:00') }],
  ['No shift today', { presence: null, currentShift: null }],
])('the shift card says "%s"', async (expectedText, overrides) => {
  await openMyDay(overrides);

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('between the parts of a split shift, the card counts down to the next', async () => {
  const currentShift = buildShift({ startsAt: toInstant('14:00') });
  await openMyDay({ presence: null, signedOutAt: toInstant('09:00'), currentShift });

  expect(await screen.findByText(/^Your shift starts in 3 h/)).toBeVisible();
});

test.each([
  ['Sign in to shift', 'sign_in_staff', { presence: null }],
  ['Start break', 'start_break', {}],
  ['End break', 'end_break', { presence: onBreak }],
  ['Move room', 'move_staff', {}],
  ['Sign out of shift', 'sign_out_staff', {}],
  ['Take over', 'set_responsible_person', {}],
])('%s proposes %s', async (name, tool, overrides) => {
  await openMyDay(overrides);

  const { content } = await pressAndReadProposal(name);

  expect(content.items).toEqual([{ arguments: { tool } }]);
});

test('the Responsible Person is not offered Take over', async () => {
  await openMyDay({
    responsiblePerson: { id: 'priya', name: 'Priya Nair', since: toInstant('07:00') },
  });

  expect(screen.queryByRole('button', { name: 'Take over' })).toBeNull();
});

test('a forgotten sign-out is proposed for its own day, with no time filled in', async () => {
  await openMyDay({ forgottenSignOuts: [{ date: YESTERDAY }] });

  const { content } = await pressAndReadProposal('Add the time you left');

  expect(content.items).toEqual([{ arguments: { tool: 'sign_out_staff', date: YESTERDAY } }]);
});

test('under All my centres, a button acts on the centre of its card', async () => {
  await openMyDay({ centre: riverside }, { user: buildTwoCentreManager(), centreId: 'all' });

  expect((await pressAndReadProposal('Start break')).centreId).toBe(riverside.id);
});

test('a day of leave shows the leave and not the shift', async () => {
  await openMyDay({
    week: buildWeek({ shifts: [buildShift()], leave: [{ type: 'Annual leave' }] }),
  });

  expect(screen.getByTestId(`roster-day-${TODAY}`)).toHaveTextContent('Tue 9Annual leave');
});

test('Next week loads the following week', async () => {
  await openMyDay();
  mockApi('get', '/roster', ({ query }) => [
    buildRosterReport({ week: buildWeek({ shifts: [buildShift()] }, query.date) }),
  ]);

  await userEvent.press(screen.getByRole('button', { name: 'Next week' }));

  expect(await screen.findByText('Tue 16')).toBeVisible();
});

test('a week that fails to load leaves the shift card usable', async () => {
  await openMyDay();
  mockApiError('get', '/roster', 500);

  await userEvent.press(screen.getByRole('button', { name: 'Next week' }));

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Start break' })).toBeEnabled();
});
