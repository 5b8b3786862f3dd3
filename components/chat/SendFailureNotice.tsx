import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/ui/Callout';
import { useLatestRequest } from '@/hooks/useSendRequest';
import { ApiError } from '@/utils/api/errors';

interface SendFailureNoticeProps {
  /** The notice goes once the user changes the text of the failed request. */
  draft: string;
  onRetry: () => void;
}

function isRefusal(error: Error): boolean {
  return error instanceof ApiError && error.kind === 'http' && (error.status ?? 500) < 500;
}

export function SendFailureNotice({ draft, onRetry }: SendFailureNoticeProps) {
  const { t } = useTranslation();
  const { error, failedRequest } = useLatestRequest();

  if (!error || !failedRequest || !draft.startsWith(failedRequest.text)) return null;
  return (
    <Callout
      tone="danger"
      text={isRefusal(error) ? error.message : t('chat.unavailable')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
