import { getLocalDate } from '@/utils/format';

import type { ChatEntry, ChatMessage } from './types';

interface ConversationState {
  /** Newest first. */
  messages: ChatMessage[];
  hasEarlierPages: boolean;
  pendingText?: string;
  today: string;
  timezone: string;
}

/** Returns the rows of the conversation, newest first, with the greeting where today begins. */
export function buildChatEntries({
  messages,
  hasEarlierPages,
  pendingText,
  today,
  timezone,
}: ConversationState): ChatEntry[] {
  const entries = messages.map((message, index): ChatEntry => {
    const row = { id: String(message.id), createdAt: message.createdAt };
    return message.role === 'user'
      ? { ...row, kind: 'request', text: message.text }
      : { ...row, kind: 'reply', message, isLatest: index === 0 && !pendingText };
  });

  const earlierDayIndex = messages.findIndex(
    (message) => getLocalDate(message.createdAt, timezone) < today,
  );
  const greeting: ChatEntry = { kind: 'greeting', id: 'greeting' };
  if (earlierDayIndex >= 0) entries.splice(earlierDayIndex, 0, greeting);
  else if (!hasEarlierPages) entries.push(greeting);

  if (pendingText) {
    entries.unshift(
      { kind: 'typing', id: 'typing' },
      { kind: 'request', id: 'pending', text: pendingText },
    );
  }
  return entries;
}
