import { act, screen, waitFor, within } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import {
  advanceTime,
  banksia,
  buildUser,
  mockApi,
  mockApiError,
  setOnline,
} from '@/__tests__/support';
import { startSession } from '@/utils/session';

import { buildRoom, buildRoomReport, noah } from './fixtures';
import { renderRoom } from './renderRoom';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const awakeReport = buildRoomReport({ rooms: [buildRoom('Possums', { children: [noah] })] });

beforeEach(() => jest.mocked(useKeepAwake).mockClear());

test('a sleep check turns due by the server clock, even offline', async () => {
  await renderRoom();
  await setOnline(false);
  expect(within(screen.getByTestId('upcoming-care')).getByText('Sleep check')).toBeOnTheScreen();

  await advanceTime(6 * 60_000);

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
  await advanceTime(60_000);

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

test('the reminder survives an unlock by a user who has no room', async () => {
  const { store, notifications } = await renderRoom();
  await waitFor(() => expect(notifications.scheduled.size).toBe(1));
  mockApi('get', '/roster', [{ centre: banksia, presence: null, currentRoom: null }]);
  mockApiError('get', '/room-status', 500);

  await act(() =>
    store.dispatch(startSession({ token: 'other', user: buildUser({ id: 'sarah' }) })),
  );
  await screen.findByText("That didn't load");

  expect(notifications.scheduled.size).toBe(1);
});
