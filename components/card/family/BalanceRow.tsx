import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useAsAtLabel } from '@/hooks/useAsAtLabel';
import type { FamilyBalance } from '@/utils/families/types';
import { formatNameList, joinDetails } from '@/utils/format';

import { BalanceAmount } from './BalanceAmount';

interface BalanceRowProps {
  account: FamilyBalance;
  timezone: string;
  /** True where the child is already named, as on the contact sheet. */
  isForOneChild?: boolean;
}

export function BalanceRow({ account, timezone, isForOneChild }: BalanceRowProps) {
  const asAt = useAsAtLabel(account.updatedAt, timezone);

  return (
    <ListRow
      leading={isForOneChild && <IconTile icon="wallet-outline" tone="info" />}
      title={account.name}
      subtitle={joinDetails([!isForOneChild && formatNameList(account.childNames), asAt])}
      trailing={<BalanceAmount cents={account.balanceCents} />}
    />
  );
}
