import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { advanceTime, mockApi, pressButton } from '@/__tests__/support';
import { queryClient } from '@/utils/api/queryClient';

import { buildMessage, getField, mockHistory, renderChat } from './fixtures';

const mockOnListRender = jest.fn();

jest.mock('@/components/chat/MessageList', () => {
  const { Profiler } = jest.requireActual('react');
  const { MessageList } = jest.requireActual('@/components/chat/MessageList');
  return {
    MessageList: (props) => (
      <Profiler id="messages" onRender={mockOnListRender}>
        <MessageList {...props} />
      </Profiler>
    ),
  };
});

test('with 500 messages, a keystroke renders nothing in the list', async () => {
  mockHistory(Array.from({ length: 500 }, (_, index) => buildMessage(500 - index)));
  await renderChat();
  await screen.findByText('Message 500');
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await advanceTime(1000);
  expect(mockOnListRender).toHaveBeenCalled();
  mockOnListRender.mockClear();

  for (const text of ['S', 'Si', 'Sig', 'Sign']) fireEvent.changeText(getField(), text);
  await advanceTime(1000);

  expect(getField()).toHaveDisplayValue('Sign');
  expect(mockOnListRender).not.toHaveBeenCalled();
});

test("an earlier page is loaded with the previous page's cursor", async () => {
  mockApi('get', '/chat/messages', ({ query }) =>
    query.cursor === '2'
      ? { messages: [buildMessage(1)], nextCursor: null }
      : { messages: [buildMessage(2)], nextCursor: 2 },
  );
  await renderChat();

  await pressButton('Show earlier messages');

  expect(await screen.findByText('Message 1')).toBeOnTheScreen();
});

test("only the latest reply's suggestions are offered", async () => {
  const buildSuggestions = (label) => [{ label, text: label, tool: 'get_ratios' }];
  mockHistory([
    buildMessage(2, { suggestions: buildSuggestions('Latest') }),
    buildMessage(1, { suggestions: buildSuggestions('Earlier') }),
  ]);

  await renderChat();

  expect(await screen.findByRole('button', { name: 'Latest' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Earlier' })).toBeNull();
});
