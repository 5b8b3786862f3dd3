import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/ui/Callout';
import { useLatestRequest } from '@/hooks/useSendRequest';
import { ApiError } from '@/utils/api/errors';

interface SendFailureNoticeProps {
  onRetry: () => void;
}

function isRefusal(error: Error): boolean {
  return error instanceof ApiError && error.kind === 'http' && (error.status ?? 500) < 500;
}

export function SendFailureNotice({ onRetry }: SendFailureNoticeProps) {
  const { t } = useTranslation();
  const { error } = useLatestRequest();

  if (!error) return null;
  return (
    <Callout
      tone="danger"
      text={isRefusal(error) ? error.message : t('chat.unavailable')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
