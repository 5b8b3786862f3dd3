import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/ErrorState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { LoadingState } from '@/components/ui/LoadingState';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/utils/api/errors';

interface ProposalStatusProps {
  /** Null while the proposal is in flight. */
  error: Error | null;
  onRetry: () => void;
}

export function ProposalStatus({ error, onRetry }: ProposalStatusProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!error) {
    return (
      <LoadingState>
        <ListSkeleton rowCount={3} />
      </LoadingState>
    );
  }

  return (
    <ErrorState
      title={t('actions.notRecorded')}
      message={isOnline ? getErrorMessage(error) : t('actions.retryWhenOnline')}
      onRetry={onRetry}
    />
  );
}
