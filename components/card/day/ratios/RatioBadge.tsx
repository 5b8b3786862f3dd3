import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { ratioAppearances } from '@/utils/day/ratios';
import type { Ratio } from '@/utils/day/types';

interface RatioBadgeProps {
  status: Ratio['status'];
}

export function RatioBadge({ status }: RatioBadgeProps) {
  const { t } = useTranslation();
  return <Badge label={t(`ratios.status.${status}`)} {...ratioAppearances[status]} />;
}
