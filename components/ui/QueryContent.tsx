import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage, isForbiddenError } from '@/utils/api/errors';

import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { ForbiddenState } from './ForbiddenState';
import { ListSkeleton } from './ListSkeleton';
import { LoadingState } from './LoadingState';

export interface QueryContentProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'dataUpdatedAt'> & {
    refetch: () => unknown;
  };
  skeleton?: ReactNode;
  /** Replaces the default message when the device is offline and nothing is cached. */
  offlineContent?: ReactNode;
  children: (data: Data) => ReactNode;
}

export function QueryContent<Data>({
  query,
  skeleton = <ListSkeleton />,
  offlineContent,
  children,
}: QueryContentProps<Data>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  // A refusal hides cached data, because the permission may have been removed since it was fetched.
  if (isForbiddenError(query.error)) return <ForbiddenState />;
  if (query.data !== undefined) return children(query.data);
  if (!isOnline) {
    return (
      offlineContent ?? (
        <EmptyState icon="cloud-off-outline" tone="warning" message={t('common.notCached')} />
      )
    );
  }
  if (query.error)
    return <ErrorState message={getErrorMessage(query.error)} onRetry={query.refetch} />;
  return <LoadingState>{skeleton}</LoadingState>;
}
