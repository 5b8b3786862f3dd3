import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { formatLocation, formatShiftTimes } from '@/utils/day/staffText';
import type { RosterShift } from '@/utils/day/types';
import { joinDetails } from '@/utils/format';

import { StaffRow } from './StaffRow';

interface ShiftRowProps {
  shift: RosterShift;
  timezone: string;
  trailing?: ReactNode;
}

export function ShiftRow({ shift, timezone, trailing }: ShiftRowProps) {
  const { t } = useTranslation();
  const details = [formatLocation(shift), formatShiftTimes(shift, timezone)];

  if (shift.coverage === 'filled' && shift.staffName) {
    return <StaffRow name={shift.staffName} details={details} trailing={trailing} />;
  }
  return (
    <ListRow
      leading={<IconTile icon="account-question-outline" tone="warning" />}
      title={
        shift.staffName ? t('team.coverFor', { name: shift.staffName }) : t('team.vacantShift')
      }
      subtitle={joinDetails(details)}
    />
  );
}
