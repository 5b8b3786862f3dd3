import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { isForbiddenError } from '@/utils/api/errors';
import { chatHistoryOptions } from '@/utils/chat/history';

export function useChatHistory() {
  const query = useInfiniteQuery(chatHistoryOptions);
  const pages = isForbiddenError(query.error) ? undefined : query.data?.pages;
  const messages = useMemo(() => pages?.flatMap((page) => page.messages) ?? [], [pages]);
  return { query, messages };
}
