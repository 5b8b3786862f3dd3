import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { listUnaccountedIds } from '@/utils/roll/rollCalls';
import type { RollCall } from '@/utils/roll/types';

interface RollProgressProps {
  rollCall: RollCall;
}

export function RollProgress({ rollCall }: RollProgressProps) {
  const { t } = useTranslation();
  const total = rollCall.personIds.length + rollCall.addedNames.length;
  const unaccountedCount = listUnaccountedIds(rollCall).length;
  const accounted = total - unaccountedCount;
  const label = t('roll.progress', { accounted, total });

  if (total === 0) return null;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text weight="semibold" tabular>
          {label}
        </Text>
        {unaccountedCount > 0 ? (
          <Badge
            tone="danger"
            icon="alert"
            label={t('roll.remaining', { count: unaccountedCount })}
          />
        ) : (
          <Badge tone="primary" icon="check" label={t('roll.complete')} />
        )}
      </View>
      <ProgressBar progress={accounted / total} accessibilityLabel={label} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
