import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/ui/Callout';
import { useIsOnline } from '@/hooks/useIsOnline';

import { ChildBalance } from './ChildBalance';
import { OwingBalances } from './OwingBalances';

interface BalanceCardProps {
  centreId?: string;
  childId?: string | null;
}

/** One child's balance, or the families who owe the most. */
export function BalanceCard({ centreId, childId }: BalanceCardProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline)
    return <Callout tone="neutral" icon="wallet-outline" text={t('families.balance.offline')} />;
  return childId ? <ChildBalance childId={childId} /> : <OwingBalances centreId={centreId} />;
}
