import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/ui/Callout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { CodeVerification } from '@/hooks/useCodeVerification';
import { getErrorMessage } from '@/utils/api/errors';

interface CodeNoticeProps {
  verification: CodeVerification;
}

export function CodeNotice({ verification }: CodeNoticeProps) {
  const { t } = useTranslation();
  const { error, attemptsRemaining, lockout, isClosed, isResent } = verification;
  useAnnouncement(error?.message);

  if (lockout.isRunning) {
    const text = t('auth.code.lockedText', { count: lockout.remainingMinutes });
    return <Callout tone="danger" icon="lock-clock" title={t('auth.code.locked')} text={text} />;
  }
  if (isClosed) return <Callout tone="warning" text={t('auth.code.timedOut')} />;
  if (attemptsRemaining) {
    const text = t('auth.attemptsRemaining', { count: attemptsRemaining });
    return <Callout tone="danger" title={t('auth.code.rejected')} text={text} />;
  }
  if (error) return <Callout tone="danger" text={getErrorMessage(error)} />;
  return isResent ? <Callout tone="primary" text={t('auth.code.resent')} /> : null;
}
