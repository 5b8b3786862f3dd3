import { act, screen } from '@testing-library/react-native';

import {
  buildBreachReport,
  buildBriefingReport,
  buildRosterReport,
  setServerTimeToReportTime,
  toInstant,
} from '@/__tests__/day/fixtures';
import { buildUser, mockApi, pressButton } from '@/__tests__/support';
import { syncServerClock } from '@/utils/api/serverClock';

import { buildMessage, mockHistory, renderChat } from './fixtures';

test("the greeting follows the centre's clock", async () => {
  await renderChat();

  setServerTimeToReportTime();

  expect(await screen.findByText('Good morning, Priya')).toBeOnTheScreen();
  expect(screen.getByText('Tuesday 9 February')).toBeOnTheScreen();
});

test("the header names the user's room", async () => {
  mockApi('get', '/roster', [buildRosterReport()]);

  await renderChat();

  expect(await screen.findByText("You're in Possums")).toBeOnTheScreen();
});

test('the tiles show a breach and the Responsible Person', async () => {
  mockApi('get', '/ratios', [buildBreachReport()]);

  await renderChat();

  expect(await screen.findByText('1 educator short')).toBeOnTheScreen();
  expect(screen.getByText('Sarah Doyle')).toBeOnTheScreen();
});

test('the briefing tile opens the briefing', async () => {
  mockApi('get', '/briefing', [buildBriefingReport({ bookedCount: 31, flags: [] })]);
  await renderChat();

  await pressButton(/31 booked · nothing needs action/);

  expect(screen).toHavePathname('/briefing');
});

test("an earlier day's messages are shown on request", async () => {
  mockHistory([buildMessage(1, { createdAt: '2026-01-05T10:00:00+11:00' })]);
  await renderChat();
  await screen.findByText('Try saying');
  expect(screen.queryByText('Message 1')).toBeNull();

  await pressButton('Show earlier messages');

  expect(await screen.findByText('Message 1')).toBeOnTheScreen();
});

test.each([
  ['roomLeader', 'summary-tile'],
  ['educator', 'briefing-tile'],
])('in the evening, the role %s gets the %s', async (role, testId) => {
  await renderChat({ user: buildUser({ role }) });

  act(() => syncServerClock(toInstant('18:05')));

  await screen.findByText('Good evening, Priya');
  expect(screen.getByTestId(testId)).toBeOnTheScreen();
});
