import { Callout } from '@/components/ui/Callout';
import { getHealthAlertTone } from '@/utils/room/healthAlerts';
import type { HealthAlert } from '@/utils/room/types';

import { MissingHealthDataNotice } from './MissingHealthDataNotice';

interface HealthAlertListProps {
  alerts: readonly HealthAlert[];
  /** False when the centre has loaded no health data, so that an empty list proves nothing. */
  hasHealthData?: boolean;
}

export function HealthAlertList({ alerts, hasHealthData = true }: HealthAlertListProps) {
  if (!hasHealthData) return <MissingHealthDataNotice />;

  return alerts.map((alert) => (
    <Callout
      key={`${alert.kind}:${alert.title}`}
      tone={getHealthAlertTone([alert])}
      icon="medical-bag"
      title={alert.title}
      text={alert.instructions}
    />
  ));
}
