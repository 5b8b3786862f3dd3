import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title ?? t('common.loadFailed')}
      message={message}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
