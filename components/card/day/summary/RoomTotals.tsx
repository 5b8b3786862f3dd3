import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Stat } from '@/components/ui/Stat';
import { spacing } from '@/constants/theme';
import type { RoomSummary } from '@/utils/day/types';

interface RoomTotalsProps {
  summary: RoomSummary;
}

export function RoomTotals({ summary }: RoomTotalsProps) {
  const { t } = useTranslation();
  const { sleepCount, mealCount, nappyCount } = summary.care;

  return (
    <View style={styles.totals}>
      <Stat value={summary.children.length} label={t('summary.totals.attended')} />
      <Stat value={sleepCount} label={t('summary.totals.sleeps', { count: sleepCount })} />
      <Stat value={mealCount} label={t('summary.totals.meals', { count: mealCount })} />
      <Stat value={nappyCount} label={t('summary.totals.nappies', { count: nappyCount })} />
    </View>
  );
}

const styles = StyleSheet.create({
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
});
