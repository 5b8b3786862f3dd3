import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

/** Points to the emergency roll, which is always on the device and has contacts and alerts. */
export function OfflineContactsState() {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="cloud-off-outline"
      tone="warning"
      message={t('families.offline')}
      action={{
        label: t('chat.links.emergencyRoll'),
        onPress: () => router.navigate('/emergency-roll'),
      }}
    />
  );
}
