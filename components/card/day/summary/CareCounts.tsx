import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing, toneColors } from '@/constants/theme';
import { toolAppearances } from '@/utils/actions/appearance';
import type { CareTotals } from '@/utils/day/types';
import { formatShortDuration } from '@/utils/format';

interface CareCountsProps {
  care: CareTotals;
}

export function CareCounts({ care }: CareCountsProps) {
  const { t } = useTranslation();
  const entries = [
    {
      count: care.sleepCount,
      key: care.sleepMinutes > 0 ? 'timedSleeps' : 'sleeps',
      tool: 'start_sleep',
    },
    { count: care.mealCount, key: 'meals', tool: 'record_meal' },
    { count: care.nappyCount, key: 'nappies', tool: 'record_nappy' },
    { count: care.bottleCount, key: 'bottles', tool: 'record_bottle' },
    { count: care.toiletCount, key: 'toileting', tool: 'record_toilet' },
  ] as const;
  const recordedEntries = entries.filter(({ count }) => count > 0);
  const totals = { duration: formatShortDuration(care.sleepMinutes), amount: care.bottleMl };

  return (
    <View accessible style={styles.counts}>
      {recordedEntries.map(({ count, key, tool }) => {
        const { icon, tone } = toolAppearances[tool];
        return (
          <View key={key} style={styles.count}>
            <Icon name={icon} size={16} color={toneColors[tone].foreground} />
            <Text variant="caption" style={styles.label}>
              {t(`summary.care.${key}`, { count, ...totals })}
            </Text>
          </View>
        );
      })}
      {recordedEntries.length === 0 && (
        <Text variant="caption" color="textMuted">
          {t('summary.care.none')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  count: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, flexShrink: 1 },
  label: { flexShrink: 1 },
});
