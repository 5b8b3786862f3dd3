import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { formatMoney } from '@/utils/format';

interface BalanceAmountProps {
  cents: number;
}

function getBalanceState(cents: number) {
  if (cents === 0) return 'settled';
  return cents > 0 ? 'owing' : 'inCredit';
}

export function BalanceAmount({ cents }: BalanceAmountProps) {
  const { t } = useTranslation();

  return (
    <View accessible>
      <Text variant="subheading" color={cents < 0 ? 'primary' : 'text'} align="right" tabular>
        {formatMoney(Math.abs(cents))}
      </Text>
      <Text variant="caption" color="textMuted" align="right">
        {t(`families.balance.${getBalanceState(cents)}`)}
      </Text>
    </View>
  );
}
