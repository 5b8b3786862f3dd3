import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/ui/Callout';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { QueryContent } from '@/components/ui/QueryContent';
import { useBalances } from '@/hooks/useBalances';

import { BalanceRow } from './BalanceRow';

interface ChildBalanceProps {
  childId: string;
}

export function ChildBalance({ childId }: ChildBalanceProps) {
  const { t } = useTranslation();
  const query = useBalances({ childId });

  return (
    <QueryContent query={query} skeleton={<ListSkeleton rowCount={1} />}>
      {([report]) =>
        report?.accounts[0] ? (
          <ListGroup>
            <BalanceRow
              account={report.accounts[0]}
              timezone={report.centre.timezone}
              isForOneChild
            />
          </ListGroup>
        ) : (
          <Callout tone="neutral" icon="wallet-outline" text={t('families.balance.noAccount')} />
        )
      }
    </QueryContent>
  );
}
