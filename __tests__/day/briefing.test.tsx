import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildUser, mockApi, renderApp } from '@/__tests__/support';

import { buildBriefingReport, setServerTimeToReportTime, YESTERDAY } from './fixtures';

const signOutFlag = {
  kind: 'childSignOut',
  tone: 'warning',
  title: "Will Harris wasn't signed out",
  text: 'Possums · Monday 8 February',
  date: YESTERDAY,
  roomId: 'possums',
};

async function openBriefing(overrides = {}, role = 'manager') {
  const requests = mockApi('get', '/briefing', [buildBriefingReport(overrides)]);
  await renderApp({ url: '/briefing', user: buildUser({ role }) });
  await screen.findByTestId('centre-section');
  setServerTimeToReportTime();
  return requests;
}

test('the forecast opens on the first short hour and names the room', async () => {
  await openBriefing();

  expect(screen.getByText('12:00–13:00')).toBeVisible();
  expect(screen.getByText('Possums is 1 educator short.')).toBeVisible();
});

test('each bar has its figures as a screen reader label', async () => {
  await openBriefing();

  const bars = screen.getAllByRole('button', { name: /^\d\d:00 · / });

  expect(bars).toHaveLength(13);
  expect(bars[6]).toHaveAccessibleName('12:00 · 9 children · 3 needed · 2 rostered · 1 short');
});

test('tapping a bar shows its figures', async () => {
  await openBriefing();

  await userEvent.press(screen.getByRole('button', { name: /^09:00/ }));

  expect(screen.getByText('9 children · 3 needed · 3 rostered')).toBeVisible();
});

test('choosing a room shows the forecast of that room', async () => {
  await openBriefing();

  await userEvent.press(screen.getByRole('button', { name: 'All rooms' }));
  await userEvent.press(screen.getByRole('radio', { name: /Koalas/ }));

  expect(screen.getByText('0 children · 0 needed · 0 rostered')).toBeVisible();
});

test('a forgotten sign-out opens the summary of its room and day', async () => {
  await openBriefing({ flags: [signOutFlag] });

  await userEvent.press(screen.getByText(signOutFlag.title));

  expect(screen).toHavePathnameWithParams(`/summary?date=${YESTERDAY}&roomId=possums`);
});

test('a flag does not link to a screen that the user may not open', async () => {
  await openBriefing({ flags: [signOutFlag] }, 'educator');

  expect(screen.getByText(signOutFlag.title)).toBeVisible();
  expect(screen.queryByRole('button', { name: /Will Harris/ })).toBeNull();
});

test('choosing tomorrow requests its briefing', async () => {
  const requests = await openBriefing();

  await userEvent.press(screen.getByRole('button', { name: 'Choose a day' }));
  await userEvent.press(screen.getByText('Tomorrow'));

  await waitFor(() => expect(requests.at(-1).query.date).toBe('2027-02-10'));
});

test('a user with no room is told how to get a forecast', async () => {
  await openBriefing({ isWholeCentre: false, rooms: [], hours: [], bookedCount: 0 }, 'educator');

  expect(screen.getByText(/Sign in to a room/)).toBeVisible();
});
