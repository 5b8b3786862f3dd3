import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { Stat } from '@/components/ui/Stat';
import { spacing } from '@/constants/theme';

export function RatioExample() {
  const { t } = useTranslation();

  return (
    <Card>
      <CardHeader
        icon="chart-box-outline"
        tone="danger"
        title={t('tour.room')}
        subtitle={t('tour.ratios.ageBand')}
        trailing={<Badge label={t('tour.ratios.breach')} tone="danger" icon="alert" />}
      />
      <View style={styles.figures}>
        <Stat value={9} label={t('tour.ratios.children')} />
        <Stat value={2} label={t('tour.ratios.educators')} color="danger" />
        <Stat value={3} label={t('tour.ratios.required')} color="danger" />
      </View>
      <Callout
        tone="danger"
        icon="swap-horizontal"
        title={t('tour.ratios.shortfall')}
        text={t('tour.ratios.cover')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
});
