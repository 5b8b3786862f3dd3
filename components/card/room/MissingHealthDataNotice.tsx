import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/ui/Callout';

export function MissingHealthDataNotice() {
  const { t } = useTranslation();

  return (
    <Callout
      tone="warning"
      title={t('room.health.notLoadedTitle')}
      text={t('room.health.notLoadedText')}
    />
  );
}
