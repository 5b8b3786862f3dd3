import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { CardSkeleton } from '@/components/ui/CardSkeleton';
import { ForbiddenState } from '@/components/ui/ForbiddenState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { LoadingState } from '@/components/ui/LoadingState';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Skeleton } from '@/components/ui/Skeleton';
import { TileRow } from '@/components/ui/TileRow';
import { radii } from '@/constants/theme';
import { useChatHistory } from '@/hooks/useChatHistory';
import { useSelectedCentre } from '@/hooks/useSelectedCentre';
import { useLatestRequest } from '@/hooks/useSendRequest';
import { useServerTime } from '@/hooks/useServerTime';
import { isForbiddenError } from '@/utils/api/errors';
import { buildChatEntries } from '@/utils/chat/entries';
import { getLocalDate } from '@/utils/format';

import { Greeting } from './Greeting';
import { MessageList } from './MessageList';
import { Starters } from './Starters';

/** The start of the day until the user's first request, and the messages from then on. */
export function ChatThread() {
  const { t } = useTranslation();
  const { timezone } = useSelectedCentre();
  const { query, messages } = useChatHistory();
  const pendingText = useLatestRequest().pendingRequest?.text;
  const today = getLocalDate(useServerTime(60_000), timezone);
  const [historyOpenedOn, setHistoryOpenedOn] = useState<string>();
  const hasEarlierPages = query.hasNextPage;

  const entries = useMemo(
    () => buildChatEntries({ messages, hasEarlierPages, pendingText, today, timezone }),
    [messages, hasEarlierPages, pendingText, today, timezone],
  );

  if (isForbiddenError(query.error)) return <ForbiddenState />;

  if (entries.at(0)?.kind !== 'greeting' || historyOpenedOn === today) {
    return (
      <MessageList
        entries={entries}
        hasEarlierPages={hasEarlierPages}
        isLoadingEarlier={query.isFetchingNextPage}
        onLoadEarlier={query.fetchNextPage}
      />
    );
  }

  return (
    <ScreenScrollView>
      {query.isLoading ? (
        <LoadingState>
          <Skeleton width="70%" height={34} />
          <Skeleton height={82} radius={radii.card} />
          <TileRow>
            <CardSkeleton />
            <CardSkeleton />
          </TileRow>
          <ListSkeleton rowCount={3} />
        </LoadingState>
      ) : (
        <>
          <Greeting />
          <Starters />
        </>
      )}
      {query.isLoadingError && (
        <Callout
          tone="warning"
          text={t('chat.historyFailed')}
          action={{ label: t('common.retry'), onPress: query.refetch }}
        />
      )}
      {messages.length > 0 && (
        <Button
          variant="text"
          label={t('chat.showEarlier')}
          onPress={() => setHistoryOpenedOn(today)}
        />
      )}
    </ScreenScrollView>
  );
}
