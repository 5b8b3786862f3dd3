import { act, screen, waitFor, within } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { NOW } from '@/__tests__/actions/fixtures';
import { pressControl } from '@/__tests__/actions/renderCard';
import { banksia, mockApi, mockApiError, renderApp, setOnline } from '@/__tests__/support';
import { createFakeServices } from '@/dev/services';

import { buildRoom, buildRoomReport, noah, possums } from './fixtures';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const awakeReport = buildRoomReport({ rooms: [buildRoom('Possums', { children: [noah] })] });

async function renderRoom(report = buildRoomReport(), permission = 'granted') {
  const currentRoom = report.rooms[0].room;
  const services = createFakeServices();
  services.notifications.permission = permission;
  jest.useFakeTimers({ now: new Date(NOW) });
  mockApi('get', '/roster', [{ centre: banksia, presence: null, currentRoom }]);
  mockApi('get', '/room-status', [report]);
  await renderApp({ url: '/room', services });
  await screen.findByText('Noah Williams');
  return services;
}

beforeEach(() => jest.mocked(useKeepAwake).mockClear());

test("the tab opens on the user's room", async () => {
  const koalas = buildRoom('Koalas', { children: possums.children });
  await renderRoom(buildRoomReport({ rooms: [koalas] }));

  expect(screen.getByRole('heading', { name: 'Koalas' })).toBeOnTheScreen();
  expect(screen.getByText('2 here · 1 asleep')).toBeOnTheScreen();
});

test("a child's row shows last care, what is due and their alert", async () => {
  await renderRoom();

  const row = within(screen.getByRole('checkbox', { name: /Noah Williams/ }));
  expect(row.getByText('Nappy 07:55 · Bottle 09:30')).toBeOnTheScreen();
  expect(row.getByText('Nappy due')).toBeOnTheScreen();
  expect(row.getByText('Allergy')).toBeOnTheScreen();
});

test('selecting an expected child replaces a selection of present children', async () => {
  await renderRoom();

  await pressControl('checkbox', /Noah Williams/);
  await pressControl('checkbox', /Ava Thompson/);

  expect(screen.getByText('1 selected')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('Select all proposes a whole-room record for the children who are here', async () => {
  const proposals = mockApiError('post', '/actions', 500);
  await renderRoom();

  await pressControl('button', 'Select all');
  await pressControl('button', 'Meal');

  await waitFor(() => expect(proposals).toHaveLength(1));
  expect(proposals[0].body.content.items).toEqual([
    { arguments: { tool: 'record_meal', childId: 'leo' }, isWholeRoom: true },
    { arguments: { tool: 'record_meal', childId: 'noah' }, isWholeRoom: true },
  ]);
});

test('a sleep check turns due by the server clock, even offline', async () => {
  await renderRoom();
  await setOnline(false);
  expect(within(screen.getByTestId('upcoming-care')).getByText('Sleep check')).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(6 * 60_000));

  expect(within(screen.getByTestId('due-care')).getByText('Sleep check')).toBeOnTheScreen();
});

test("the reminder is scheduled for the next check, without a child's name", async () => {
  const { notifications } = await renderRoom();

  await waitFor(() => expect(notifications.scheduled.size).toBe(1));
  const [reminder] = notifications.scheduled.values();
  expect(reminder.delaySeconds / 60).toBeCloseTo(5, 0);
  expect(JSON.stringify(reminder)).not.toContain('Leo');
});

test('the reminder is cancelled once nobody is asleep', async () => {
  const { notifications } = await renderRoom();
  await waitFor(() => expect(notifications.scheduled.size).toBe(1));

  mockApi('get', '/room-status', [awakeReport]);
  await act(() => jest.advanceTimersByTimeAsync(60_000));

  await waitFor(() => expect(notifications.scheduled.size).toBe(0));
});

test('the tab says when reminders are off', async () => {
  await renderRoom(buildRoomReport(), 'denied');

  expect(await screen.findByText('Reminders are off')).toBeOnTheScreen();
});

test('the screen stays awake while a child is asleep', async () => {
  await renderRoom();

  expect(useKeepAwake).toHaveBeenCalled();
});

test('the screen may sleep while every child is awake', async () => {
  await renderRoom(awakeReport);

  expect(useKeepAwake).not.toHaveBeenCalled();
});

test('a centre without health data is told so', async () => {
  await renderRoom(buildRoomReport({ hasHealthData: false }));

  expect(screen.getByText("Health information isn't loaded.")).toBeOnTheScreen();
});

test('a room without children has an empty state', async () => {
  await renderRoom();
  mockApi('get', '/room-status', [buildRoomReport({ rooms: [buildRoom('Koalas')] })]);

  await pressControl('button', /Possums/);
  await pressControl('radio', /Koalas/);

  expect(await screen.findByText('No children are enrolled in Koalas.')).toBeOnTheScreen();
});
