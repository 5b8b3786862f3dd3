import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/ui/Callout';
import type { HealthAlert } from '@/utils/room/types';

interface HealthAlertListProps {
  alerts: readonly HealthAlert[];
  /** False when the centre has loaded no health data, so that an empty list proves nothing. */
  hasHealthData?: boolean;
}

export function HealthAlertList({ alerts, hasHealthData = true }: HealthAlertListProps) {
  const { t } = useTranslation();

  if (!hasHealthData) {
    return (
      <Callout
        tone="warning"
        title={t('room.health.notLoadedTitle')}
        text={t('room.health.notLoadedText')}
      />
    );
  }
  return alerts.map(({ kind, title, instructions }) => (
    <Callout
      key={`${kind}:${title}`}
      tone="danger"
      icon="medical-bag"
      title={title}
      text={instructions}
    />
  ));
}
