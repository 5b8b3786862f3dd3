import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { markDone } from '@/__tests__/actions/fixtures';
import { holdMicrophone } from '@/__tests__/platform/voiceHarness';
import { buildTwoCentreManager, mockApi, pressButton } from '@/__tests__/support';

import { getField, mockReplies, renderChat, sendText, signInAction } from './fixtures';

const signInReply = { text: '', cards: [{ type: 'action', action: signInAction }] };

test('a request becomes a card that Confirm saves', async () => {
  const requests = mockReplies(signInReply);
  const confirmations = mockApi('post', '/actions/:id/confirm', markDone(signInAction));
  await renderChat();

  sendText('Sign Ava in at 8:15');
  await screen.findByRole('button', { name: 'Confirm' });
  expect(requests[0].body).toMatchObject({ text: 'Sign Ava in at 8:15', centreId: 'banksia' });
  expect(confirmations).toHaveLength(0);
  await pressButton('Confirm');

  expect(await screen.findByText(/^Saved 08:15/)).toBeOnTheScreen();
});

test('the request and a typing indicator show until the reply arrives', async () => {
  mockApi('post', '/chat', () => new Promise(() => undefined));
  await renderChat();

  sendText('Show the ratios');

  expect(await screen.findByLabelText('Gumleaf is replying')).toBeOnTheScreen();
  expect(screen.getByText('Show the ratios')).toBeOnTheScreen();
  expect(getField()).toHaveDisplayValue('');
});

test('a note in a reply is a callout', async () => {
  const note = { code: 'note', tone: 'warning', title: 'Not recorded.', text: 'Use your form.' };
  mockReplies({ text: '', notes: [note] });
  await renderChat();

  sendText('Ava had Panadol');

  expect(await screen.findByText('Not recorded. Use your form.')).toBeOnTheScreen();
});

test('a card that a later request cancelled loses its Confirm button', async () => {
  mockReplies(signInReply, { text: 'Done.', cancelledActionIds: [signInAction.id] });
  await renderChat();
  sendText('Sign Ava in at 8:15');
  await screen.findByRole('button', { name: 'Confirm' });

  sendText('Cancel that');

  await screen.findByText('Done.');
  expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
});

test('a quick chip sends its request', async () => {
  const requests = mockReplies();
  await renderChat();

  await pressButton('Nappy');

  await waitFor(() => expect(requests[0].body.text).toBe('Record a nappy change'));
});

test('quick chips are hidden while a card awaits Confirm', async () => {
  mockReplies(signInReply);
  await renderChat();

  await pressButton('Nappy');

  await screen.findByRole('button', { name: 'Confirm' });
  expect(screen.queryByRole('button', { name: 'Nappy' })).toBeNull();
});

test('a write under All my centres is sent again for the chosen centre', async () => {
  const text = 'Clock me in';
  const choice = { label: 'Riverside', text, tool: 'switch_centre', centreId: 'riverside' };
  const requests = mockReplies({ suggestions: [choice] }, signInReply);
  await renderChat({ user: buildTwoCentreManager(), centreId: 'all' });
  sendText(text);

  await pressButton('Riverside');

  await screen.findByRole('button', { name: 'Confirm' });
  expect(requests.map(({ body }) => [body.text, body.centreId])).toEqual([
    [text, undefined],
    [text, 'riverside'],
  ]);
});

test('a reply can switch the centre', async () => {
  mockReplies({ centreSelection: { centreId: 'riverside' } });
  await renderChat({ user: buildTwoCentreManager() });

  sendText('Switch centre');

  expect(await screen.findByRole('heading', { name: 'Riverside' })).toBeOnTheScreen();
});

test('dictation fills the field while the microphone stays available', async () => {
  const { services } = await renderChat();
  await holdMicrophone();

  act(() => services.speechRecognizer.emitResult('wet nappy for everyone', true));
  act(() => services.speechRecognizer.emitResult('except Leo', false));

  expect(getField()).toHaveDisplayValue('wet nappy for everyone except Leo');
  expect(screen.getByRole('button', { name: 'Stop listening' })).toBeOnTheScreen();
});

test('typed text survives a visit to another tab', async () => {
  await renderChat();
  fireEvent.changeText(getField(), 'Noah had');

  fireEvent.press(screen.getByRole('tab', { name: 'More' }));
  fireEvent.press(screen.getByRole('tab', { name: 'Chat' }));

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Noah had');
});
