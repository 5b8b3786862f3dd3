import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { getServerTime } from '@/utils/api/serverClock';
import type { FamilyBalance } from '@/utils/families/types';
import { formatNameList, formatRecentTime, joinDetails } from '@/utils/format';

import { BalanceAmount } from './BalanceAmount';

interface BalanceRowProps {
  account: FamilyBalance;
  timezone: string;
  /** True where the child is already named, as on the contact sheet. */
  isForOneChild?: boolean;
}

export function BalanceRow({ account, timezone, isForOneChild }: BalanceRowProps) {
  const { t } = useTranslation();
  const time = formatRecentTime(account.updatedAt, timezone, getServerTime());

  return (
    <ListRow
      leading={isForOneChild && <IconTile icon="wallet-outline" tone="info" />}
      title={account.name}
      subtitle={joinDetails([
        !isForOneChild && formatNameList(account.childNames),
        t('families.balance.asAt', { time }),
      ])}
      trailing={<BalanceAmount cents={account.balanceCents} />}
    />
  );
}
