import { fireEvent, screen } from '@testing-library/react-native';

import { buildItem, buildRecordsAction } from '@/__tests__/actions/fixtures';
import { mockApi, renderApp } from '@/__tests__/support';
import { getServerTime } from '@/utils/api/serverClock';
import type { Schema } from '@/utils/api/types';
import type { ChatMessage, ChatReply } from '@/utils/chat/types';

export const signInAction = buildRecordsAction([
  buildItem('Ava Thompson', { tool: 'sign_in_child', childId: 'ava', time: '08:15' }),
]);

export const capabilities: Schema<'Capabilities'> = {
  groups: [
    {
      group: 'care',
      capabilities: [{ tool: 'record_bottle', title: 'Bottle', examples: ['Noah had 120 mils'] }],
    },
    {
      group: 'myDay',
      capabilities: [{ tool: 'get_roster', title: 'My roster', examples: ['Show my roster'] }],
    },
  ],
  starters: [{ tool: 'sign_in_staff', label: 'Clock me in', text: 'Clock me in' }],
  quickChips: [{ tool: 'record_nappy', label: 'Nappy', text: 'Record a nappy change' }],
  speechHints: ['Possums', 'Ava'],
  canTranscribe: false,
};

export function buildMessage(id: number, overrides: Partial<ChatMessage> = {}): ChatMessage {
  const createdAt = new Date(getServerTime()).toISOString();
  const content = { text: `Message ${id}`, notes: [], cards: [], suggestions: [] };
  return { id, role: 'assistant', createdAt, ...content, ...overrides };
}

export function mockHistory(messages: ChatMessage[]) {
  return mockApi('get', '/chat/messages', { messages, nextCursor: null });
}

/** Answers each request with the next of `replies`, and keeps a history as the server does. */
export function mockReplies(...replies: Partial<ChatReply>[]) {
  const messages = [];
  mockHistory(messages);
  return mockApi('post', '/chat', ({ body }) => {
    const request = buildMessage(messages.length + 1, { role: 'user', text: body.text });
    const effects = { cancelledActionIds: [], centreSelection: null };
    const reply = { ...buildMessage(request.id + 1), ...effects, request, ...replies.shift() };
    messages.unshift(reply, request);
    return reply;
  });
}

export async function renderChat(options?) {
  mockApi('get', '/capabilities', capabilities);
  const result = await renderApp(options);
  await screen.findByTestId('chat-screen');
  return result;
}

export function getField() {
  return screen.getByLabelText('Message');
}

export function sendText(text: string) {
  fireEvent.changeText(getField(), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}
