import { Badge } from '@/components/ui/Badge';
import { describeHealthAlerts, getHealthAlertTone } from '@/utils/room/healthAlerts';
import type { HealthAlert } from '@/utils/room/types';

interface HealthAlertBadgeProps {
  alerts: readonly HealthAlert[];
}

export function HealthAlertBadge({ alerts }: HealthAlertBadgeProps) {
  if (alerts.length === 0) return null;

  return (
    <Badge
      tone={getHealthAlertTone(alerts)}
      icon="medical-bag"
      label={describeHealthAlerts(alerts)}
    />
  );
}
