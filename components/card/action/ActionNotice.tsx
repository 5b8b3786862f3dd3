import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/ui/Callout';
import type { ActionController } from '@/hooks/useActionController';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/hooks/useIsOnline';
import { isFinalStatus } from '@/utils/actions/status';

interface ActionNoticeProps {
  controller: ActionController;
  failureTitle?: string;
}

/** The one reason, if any, why the action has not been saved. */
export function ActionNotice({ controller, failureTitle }: ActionNoticeProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { status, errorMessage, isOutcomeUnknown, needsReview } = controller;
  useAnnouncement(errorMessage);

  if (status === 'saving' || isFinalStatus(status)) return null;

  if (status === 'failed') {
    const title = isOutcomeUnknown
      ? t('actions.notConfirmed')
      : (failureTitle ?? t('actions.notSaved'));
    const reason = isOutcomeUnknown ? t('actions.retryIsSafe') : errorMessage;
    return (
      <Callout
        tone="danger"
        title={title}
        text={isOnline ? reason : `${t('common.noConnection')}.`}
      />
    );
  }
  if (!isOnline) {
    return (
      <Callout
        tone="warning"
        icon="cloud-off-outline"
        title={t('common.noConnection')}
        text={t('actions.confirmWhenOnline')}
      />
    );
  }
  if (errorMessage)
    return <Callout tone="danger" title={t('actions.notChanged')} text={errorMessage} />;
  if (needsReview)
    return <Callout tone="info" title={t('actions.reviewTitle')} text={t('actions.reviewText')} />;
  return null;
}
