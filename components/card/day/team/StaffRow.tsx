import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { joinDetails } from '@/utils/format';

interface StaffRowProps {
  name: string;
  details: string[];
  trailing?: ReactNode;
  action?: ReactNode;
  onPress?: () => void;
}

export function StaffRow({ name, details, ...rowProps }: StaffRowProps) {
  return (
    <ListRow
      testID={`staff-${name}`}
      leading={<Avatar name={name} />}
      title={name}
      subtitle={joinDetails(details)}
      {...rowProps}
    />
  );
}
