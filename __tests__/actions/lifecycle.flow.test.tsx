import { act, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { HttpResponse } from 'msw';

import {
  advanceTime,
  mockApi,
  mockApiError,
  pressButton,
  riverside,
  setOnline,
} from '@/__tests__/support';
import { sharedDeviceChanged } from '@/redux/sessionSlice';

import { buildEntry, buildItem, buildRecordsAction, markDone } from './fixtures';
import { renderCard } from './renderCard';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

const signIn = buildItem('Ava Thompson', { tool: 'sign_in_child' });
const action = buildRecordsAction([signIn]);

test('a proposed card shows the record and sends nothing', async () => {
  const confirmations = mockApi('post', '/actions/:id/confirm', markDone(action));
  await renderCard(action);

  expect(screen.getByText('Ava Thompson · Possums')).toBeOnTheScreen();
  expect(screen.getByText('08:15')).toBeOnTheScreen();
  expect(confirmations).toHaveLength(0);
});

test("a card shows the time in its own centre's timezone", async () => {
  await renderCard({ ...action, centre: riverside });

  expect(screen.getByText('07:15')).toBeOnTheScreen();
});

test('Confirm collapses the card to a saved row', async () => {
  mockApi('post', '/actions/:id/confirm', markDone(action));
  await renderCard(action);

  await pressButton('Confirm');

  expect(await screen.findByText('Ava Thompson signed in')).toBeOnTheScreen();
  expect(screen.getByText('Saved 08:15')).toBeOnTheScreen();
});

test('a save gives haptic feedback', async () => {
  jest.mocked(Haptics.notificationAsync).mockClear();
  mockApi('post', '/actions/:id/confirm', markDone(action));
  await renderCard(action);

  await pressButton('Confirm');
  await screen.findByText('Saved 08:15');

  expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
});

test('a saved row expands on tap', async () => {
  await renderCard(markDone(action));

  await pressButton(/Ava Thompson signed in/);

  expect(screen.getByText('Ava Thompson · Possums')).toBeOnTheScreen();
});

test('Cancel says that nothing was saved', async () => {
  mockApi('post', '/actions/:id/cancel', { ...action, state: 'cancelled' });
  await renderCard(action);

  await pressButton('Cancel');

  expect(await screen.findByText('Cancelled · nothing was saved')).toBeOnTheScreen();
});

test('an expired card has no Confirm', async () => {
  await renderCard({ ...action, isExpired: true });

  expect(screen.getByText('Expired · nothing was saved')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
});

test('offline, Confirm is disabled with "No connection"', async () => {
  await renderCard(action);

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  expect(screen.getByText('No connection.')).toBeOnTheScreen();
});

test('a card cannot be cancelled while it is saving', async () => {
  mockApi('post', '/actions/:id/confirm', () => new Promise(() => {}));
  await renderCard(action);

  await pressButton('Confirm');

  expect(await screen.findByRole('button', { name: 'Saving' })).toBeBusy();
  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
});

test('a card that the server is still saving polls until it is done', async () => {
  const savingAction = { ...action, state: 'saving' };
  const requests = mockApi('get', '/actions/:id', savingAction);
  await renderCard(savingAction);
  await waitFor(() => expect(requests).toHaveLength(1));

  mockApi('get', '/actions/:id', markDone(action));
  await advanceTime(2000);

  expect(await screen.findByText('Saved 08:15')).toBeOnTheScreen();
});

test('Retry saves a card whose Confirm failed', async () => {
  mockApiError('post', '/actions/:id/confirm', 500);
  await renderCard(action);
  await pressButton('Confirm');
  await screen.findByText('Not saved.');

  mockApi('post', '/actions/:id/confirm', markDone(action));
  await pressButton('Retry');

  expect(await screen.findByText('Saved 08:15')).toBeOnTheScreen();
});

test('a captive portal page is never shown as saved', async () => {
  mockApi('post', '/actions/:id/confirm', () => HttpResponse.html('<h1>Guest Wi-Fi</h1>'));
  await renderCard(action);

  await pressButton('Confirm');

  expect(await screen.findByText('Not confirmed.')).toBeOnTheScreen();
});

test('a warning that appears at Confirm is shown on the still-proposed card', async () => {
  const note = { code: 'ratio_breach', tone: 'danger', title: '', text: 'Possums is 1 short.' };
  mockApi('post', '/actions/:id/confirm', {
    ...action,
    version: 2,
    content: { ...action.content, notes: [note] },
  });
  await renderCard(action);

  await pressButton('Confirm');

  expect(await screen.findByText('Possums is 1 short.')).toBeOnTheScreen();
  expect(await screen.findByText('Something has changed.')).toBeOnTheScreen();
});

test('a refused Confirm reloads the action', async () => {
  mockApiError('post', '/actions/:id/confirm', 409, { code: 'action_expired' });
  mockApi('get', '/actions/:id', { ...action, isExpired: true });
  await renderCard(action);

  await pressButton('Confirm');

  expect(await screen.findByText('Expired · nothing was saved')).toBeOnTheScreen();
});

test('Undo proposes a removal that needs its own Confirm', async () => {
  const removal = buildItem(
    'Ava Thompson',
    { tool: 'void_record', recordId: 'record-1' },
    { original: buildEntry({ type: 'signIn', amountMl: null }) },
  );
  mockApi('post', '/actions/:id/undo', buildRecordsAction([removal], { id: 'action-2' }));
  await renderCard(markDone(action));

  await pressButton('Undo');

  expect(await screen.findByText('Signed in · 09:30')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeEnabled();
});

test('on a shared device the card names the user', async () => {
  const { store } = await renderCard(action);

  act(() => void store.dispatch(sharedDeviceChanged(true)));

  expect(await screen.findByText('Confirming as Priya Nair')).toBeOnTheScreen();
});

test('a saved card of several kinds names its records and children', async () => {
  const sleep = buildItem('Leo Papadopoulos', { tool: 'start_sleep' });

  await renderCard(markDone(buildRecordsAction([signIn, sleep])));

  expect(screen.getByTestId('action-card')).toHaveTextContent(/Sign in · Fell asleep.*Ava and Leo/);
});
