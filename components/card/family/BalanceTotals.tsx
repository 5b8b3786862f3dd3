import { useTranslation } from 'react-i18next';

import { Stat } from '@/components/ui/Stat';
import { TileRow } from '@/components/ui/TileRow';
import type { BalanceReport } from '@/utils/families/types';
import { formatMoney } from '@/utils/format';

interface BalanceTotalsProps {
  report: BalanceReport;
}

export function BalanceTotals({ report }: BalanceTotalsProps) {
  const { t } = useTranslation();
  const count = report.accounts.filter(({ balanceCents }) => balanceCents > 0).length;

  return (
    <TileRow>
      <Stat value={formatMoney(report.totalOwingCents)} label={t('families.balance.totalOwing')} />
      <Stat value={count} label={t('families.balance.owingCount', { count })} />
    </TileRow>
  );
}
