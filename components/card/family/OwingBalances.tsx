import { router } from 'expo-router';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { CardLink } from '@/components/ui/CardLink';
import { CentreSections } from '@/components/ui/CentreSections';
import { Divider } from '@/components/ui/Divider';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { QueryContent } from '@/components/ui/QueryContent';
import { useBalances } from '@/hooks/useBalances';
import type { BalanceReport } from '@/utils/families/types';

import { BalanceRow } from './BalanceRow';
import { BalanceTotals } from './BalanceTotals';

interface OwingBalancesProps {
  centreId?: string;
}

const MAX_ROW_COUNT = 6;

export function OwingBalances({ centreId }: OwingBalancesProps) {
  const { t } = useTranslation();
  const query = useBalances({ centreId });

  function renderReport(report: BalanceReport) {
    const { accounts, centre } = report;
    if (accounts.length === 0)
      return (
        <Callout tone="neutral" icon="wallet-outline" text={t('families.balance.noAccounts')} />
      );

    const owingAccounts = accounts.filter(({ balanceCents }) => balanceCents > 0);
    const params = { view: 'balances', centreId: centre.id };
    return (
      <Card>
        <BalanceTotals report={report} />
        <View>
          {owingAccounts.slice(0, MAX_ROW_COUNT).map((account) => (
            <Fragment key={account.id}>
              <Divider />
              <BalanceRow account={account} timezone={centre.timezone} />
            </Fragment>
          ))}
          <CardLink
            label={t('families.balance.seeAll')}
            onPress={() => router.push({ pathname: '/families', params })}
          />
        </View>
      </Card>
    );
  }

  return (
    <QueryContent query={query} skeleton={<ListSkeleton rowCount={3} />}>
      {(reports) => <CentreSections reports={reports}>{renderReport}</CentreSections>}
    </QueryContent>
  );
}
