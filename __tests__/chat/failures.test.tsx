import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { HttpResponse } from 'msw';

import { mockApi, mockApiError, pressButton, setOnline } from '@/__tests__/support';
import { apiClient } from '@/utils/api/client';
import { queryClient } from '@/utils/api/queryClient';
import { endSession } from '@/utils/session';

import { buildMessage, getField, mockHistory, mockReplies, renderChat, sendText } from './fixtures';

jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));

const UNAVAILABLE = 'The assistant is unavailable, try again';

test.each([
  ['a server error', () => HttpResponse.json({ code: 'error', message: 'Oops' }, { status: 500 })],
  ['a captive portal', () => HttpResponse.html('<html>Sign in</html>')],
])('%s makes the assistant unavailable and keeps the text', async (_name, createResponse) => {
  mockApi('post', '/chat', createResponse);
  await renderChat();

  sendText('Sign Ava in');

  expect(await screen.findByText(UNAVAILABLE)).toBeOnTheScreen();
  expect(getField()).toHaveDisplayValue('Sign Ava in');
});

test('the 20 second timeout makes the assistant unavailable', async () => {
  await renderChat();
  // The socket's timer is not a fake timer, so the adapter reports the timeout.
  const adapter = jest.fn().mockRejectedValue(new AxiosError('timeout', 'ETIMEDOUT'));
  const replacement = jest.replaceProperty(apiClient.defaults, 'adapter', adapter);

  sendText('Sign Ava in');
  await waitFor(() => expect(getField()).toHaveDisplayValue('Sign Ava in'));
  replacement.restore();

  expect(adapter).toHaveBeenCalledWith(expect.objectContaining({ url: '/chat', timeout: 20_000 }));
  expect(await screen.findByText(UNAVAILABLE)).toBeOnTheScreen();
});

test('a refusal shows the reason that the server gave', async () => {
  mockApiError('post', '/chat', 400, { message: "That's too long." });
  await renderChat();

  sendText('Sign Ava in');

  expect(await screen.findByText("That's too long.")).toBeOnTheScreen();
});

test('Retry repeats the request id, so that a lost reply is not proposed twice', async () => {
  const failedRequests = mockApiError('post', '/chat', 503);
  await renderChat();
  sendText('Sign Ava in');
  await screen.findByText(UNAVAILABLE);
  const requests = mockReplies({ text: 'Here it is.' });

  await pressButton('Retry');

  await screen.findByText('Here it is.');
  expect(requests[0].body.requestId).toEqual(expect.any(String));
  expect(requests[0].body).toEqual(failedRequests[0].body);
});

test('a failure keeps text that was typed while waiting', async () => {
  mockApiError('post', '/chat', 503);
  await renderChat();

  sendText('Sign Ava in.');
  fireEvent.changeText(getField(), 'Leo is asleep');

  await screen.findByText(UNAVAILABLE);
  expect(getField()).toHaveDisplayValue('Sign Ava in. Leo is asleep');
});

test('offline, messages and typed text stay, and Send is disabled', async () => {
  mockHistory([buildMessage(1)]);
  await renderChat();
  await screen.findByText('Message 1');
  fireEvent.changeText(getField(), 'Sign Ava in');

  await setOnline(false);

  expect(screen.getByText('Message 1')).toBeOnTheScreen();
  expect(screen.getByPlaceholderText('No connection')).toHaveDisplayValue('Sign Ava in');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a history that fails to load offers Retry', async () => {
  mockApiError('get', '/chat/messages', 500);
  await renderChat();
  await screen.findByText("Your earlier messages didn't load.");
  mockHistory([buildMessage(1)]);

  await pressButton('Retry');

  expect(await screen.findByText('Message 1')).toBeOnTheScreen();
});

test('a reply that arrives after the session ended is discarded', async () => {
  let releaseReply;
  mockApi('post', '/chat', () => new Promise((resolve) => (releaseReply = resolve)));
  const { store } = await renderChat();
  sendText('Who owes money?');
  await waitFor(() => expect(releaseReply).toBeDefined());
  const [mutation] = queryClient.getMutationCache().getAll();
  await act(() => store.dispatch(endSession('expired')));

  releaseReply({ ...buildMessage(2), request: buildMessage(1), cancelledActionIds: [] });

  await waitFor(() => expect(mutation.state.status).toBe('success'));
  expect(queryClient.getQueryData(['/chat/messages'])).toBeUndefined();
});
