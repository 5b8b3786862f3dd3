import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { incident, mockSendAction } from '@/__tests__/sends/fixtures';
import { pressButton } from '@/__tests__/support';
import { endSession } from '@/utils/session';

import { jess, renderSharedDevice, switchToNewUser, unlockAs } from './sharedDevice';

const TEXT = 'Leo tripped in the sandpit';

async function typeText(label) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, TEXT));
}

async function startChatDraft() {
  const result = await renderSharedDevice();
  await typeText('Message');
  return result;
}

async function startIncidentDraft() {
  mockSendAction(incident);
  const result = await renderSharedDevice();
  act(() => router.push('/incident'));
  await typeText('What happened');
  return result;
}

test('unsent chat text is back after unlocking', async () => {
  await startChatDraft();
  await pressButton('Lock');

  await unlockAs('Priya Nair');

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue(TEXT);
});

test("a colleague does not get the locked user's chat text", async () => {
  const { store } = await startChatDraft();

  await switchToNewUser(store, jess);

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('');
});

test('signing out erases unsent chat text', async () => {
  const { store } = await startChatDraft();

  await act(() => store.dispatch(endSession('signedOut')));

  expect(JSON.stringify(store.getState())).not.toContain(TEXT);
});

test('an unsaved incident reopens after unlocking', async () => {
  await startIncidentDraft();
  await pressButton('Lock');

  await unlockAs('Priya Nair');

  expect(await screen.findByDisplayValue(TEXT)).toBeOnTheScreen();
});

test("a colleague does not get the locked user's incident", async () => {
  const { store } = await startIncidentDraft();

  await switchToNewUser(store, jess);

  expect(screen).toHavePathname('/');
  expect(screen.queryByDisplayValue(TEXT, { includeHiddenElements: true })).toBeNull();
});
