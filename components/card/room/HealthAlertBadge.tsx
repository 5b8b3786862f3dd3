import { Badge } from '@/components/ui/Badge';
import { describeHealthAlerts } from '@/utils/room/childText';
import type { HealthAlert } from '@/utils/room/types';

interface HealthAlertBadgeProps {
  alerts: readonly HealthAlert[];
}

export function HealthAlertBadge({ alerts }: HealthAlertBadgeProps) {
  if (alerts.length === 0) return null;

  return <Badge tone="danger" icon="medical-bag" label={describeHealthAlerts(alerts)} />;
}
