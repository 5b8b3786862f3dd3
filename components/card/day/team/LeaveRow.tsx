import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { StaffLeave } from '@/utils/day/types';
import { formatShortDate } from '@/utils/format';

import { StaffRow } from './StaffRow';

interface LeaveRowProps {
  leave: StaffLeave;
}

export function LeaveRow({ leave }: LeaveRowProps) {
  const { t } = useTranslation();

  return (
    <StaffRow
      name={leave.staffName}
      details={[t('team.leaveUntil', { type: leave.type, date: formatShortDate(leave.endsOn) })]}
      trailing={<Badge tone="info" label={t('team.onLeave')} />}
    />
  );
}
