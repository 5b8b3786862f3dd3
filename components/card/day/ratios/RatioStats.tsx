import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Stat } from '@/components/ui/Stat';
import { spacing } from '@/constants/theme';
import type { Ratio } from '@/utils/day/types';

interface RatioStatsProps {
  ratio: Ratio;
  large?: boolean;
  isOnPrimary?: boolean;
}

export function RatioStats({ ratio, large, isOnPrimary }: RatioStatsProps) {
  const { t } = useTranslation();
  const color = isOnPrimary ? 'onPrimary' : undefined;
  const staffColor = ratio.status === 'breach' ? 'danger' : color;

  return (
    <View style={styles.row}>
      <Stat
        large={large}
        color={color}
        labelColor={color}
        value={ratio.childCount}
        label={t('ratios.children', { count: ratio.childCount })}
      />
      <Stat
        large={large}
        color={staffColor}
        labelColor={color}
        value={ratio.educatorCount}
        label={t('ratios.educators', { count: ratio.educatorCount })}
      />
      <Stat
        large={large}
        color={staffColor}
        labelColor={color}
        value={ratio.requiredCount ?? '?'}
        label={t('ratios.required')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: spacing.xl },
});
