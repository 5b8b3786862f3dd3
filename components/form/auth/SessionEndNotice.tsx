import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/ui/Callout';
import { useAppSelector } from '@/redux/hooks';
import { selectSessionEndReason } from '@/redux/sessionSlice';

/** Explains a session that ended without the user asking for it. */
export function SessionEndNotice() {
  const { t } = useTranslation();
  const reason = useAppSelector(selectSessionEndReason);

  if (reason !== 'expired' && reason !== 'pinRejected') return null;

  return (
    <Callout
      tone="warning"
      title={t(`auth.sessionEnd.${reason}.title`)}
      text={t(`auth.sessionEnd.${reason}.text`)}
    />
  );
}
