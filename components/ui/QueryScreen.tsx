import { useIsOnline } from '@/hooks/useIsOnline';
import { isForbiddenError } from '@/utils/api/errors';

import { QueryContent, type QueryContentProps } from './QueryContent';
import { Screen, type ScreenProps } from './Screen';
import { StaleDataNotice } from './StaleDataNotice';

interface QueryScreenProps<Data>
  extends Omit<ScreenProps, 'children' | 'notice'>, QueryContentProps<Data> {}

export function QueryScreen<Data>({
  query,
  skeleton,
  offlineContent,
  children,
  scrollable = true,
  ...screenProps
}: QueryScreenProps<Data>) {
  const isOnline = useIsOnline();
  const hasContent = query.data !== undefined && !isForbiddenError(query.error);
  const hasRefreshFailed = hasContent && isOnline && query.error !== null;

  return (
    <Screen
      onRefresh={query.refetch}
      updatedAt={query.dataUpdatedAt}
      notice={
        hasRefreshFailed && (
          <StaleDataNotice updatedAt={query.dataUpdatedAt} onRetry={query.refetch} />
        )
      }
      scrollable={scrollable || !hasContent}
      {...screenProps}
    >
      <QueryContent query={query} skeleton={skeleton} offlineContent={offlineContent}>
        {children}
      </QueryContent>
    </Screen>
  );
}
