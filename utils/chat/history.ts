import { infiniteQueryOptions, type QueryClient } from '@tanstack/react-query';

import { apiGet } from '@/utils/api/requests';

import type { ChatCard, ChatMessage, ChatReply } from './types';

export const chatHistoryOptions = infiniteQueryOptions({
  queryKey: ['/chat/messages'],
  queryFn: ({ pageParam, signal }: { pageParam?: number; signal: AbortSignal }) =>
    apiGet('/chat/messages', { query: { cursor: pageParam }, signal }),
  initialPageParam: undefined,
  getNextPageParam: (page) => page.nextCursor,
  // Structural sharing compares by index, so a new message would change every older one's identity.
  structuralSharing: false,
});

function markCancelled(message: ChatMessage, actionIds: string[]): ChatMessage {
  const cards = message.cards.map((card): ChatCard => {
    const isCancelled = card.type === 'action' && actionIds.includes(card.action.id);
    return isCancelled ? { ...card, action: { ...card.action, state: 'cancelled' } } : card;
  });
  const isChanged = cards.some((card, index) => card !== message.cards[index]);
  return isChanged ? { ...message, cards } : message;
}

export async function appendToHistory(queryClient: QueryClient, reply: ChatReply): Promise<void> {
  const { queryKey } = chatHistoryOptions;
  // A refetch that started before the reply was stored would overwrite it.
  await queryClient.cancelQueries({ queryKey });

  // Earlier pages are dropped: the list scrolls to the reply, and each save refetches every page.
  queryClient.setQueryData(queryKey, (history) => {
    const page = history?.pages[0] ?? { messages: [], nextCursor: reply.request.id };
    const earlierMessages = page.messages
      .filter(({ id }) => id < reply.request.id)
      .map((message) => markCancelled(message, reply.cancelledActionIds));
    return {
      pages: [{ ...page, messages: [reply, reply.request, ...earlierMessages] }],
      pageParams: [undefined],
    };
  });
}
