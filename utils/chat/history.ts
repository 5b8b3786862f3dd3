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

  queryClient.setQueryData(queryKey, (history) => {
    const unloadedPage = { messages: [], nextCursor: reply.request.id };
    const [firstPage = unloadedPage, ...earlierPages] = (history?.pages ?? []).map((page) => ({
      ...page,
      messages: page.messages.map((message) => markCancelled(message, reply.cancelledActionIds)),
    }));
    const earlierMessages = firstPage.messages.filter(({ id }) => id < reply.request.id);
    const messages = [reply, reply.request, ...earlierMessages];
    return {
      pages: [{ ...firstPage, messages }, ...earlierPages],
      pageParams: history?.pageParams ?? [undefined],
    };
  });
}
