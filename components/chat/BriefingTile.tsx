import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useBriefing } from '@/hooks/useDayReports';
import { joinDetails } from '@/utils/format';

export function BriefingTile() {
  const { t } = useTranslation();
  const reports = useBriefing().data;
  const bookedCount = reports?.reduce((total, report) => total + report.bookedCount, 0);
  const flagCount = reports?.reduce((total, report) => total + report.flags.length, 0);
  const detail = reports
    ? joinDetails([
        t('chat.tiles.booked', { count: bookedCount }),
        t('chat.tiles.flags', { count: flagCount }),
      ])
    : t('chat.tiles.briefingHint');

  return (
    <Card
      filled
      testID="briefing-tile"
      onPress={() => router.push('/briefing')}
      style={styles.tile}
    >
      <IconTile icon="weather-sunset-up" tone="onPrimary" size={48} />
      <View style={styles.texts}>
        <Text variant="subheading" color="onPrimary" style={styles.title}>
          {t('chat.tiles.briefing')}
        </Text>
        <Text variant="caption" color="onPrimary">
          {detail}
        </Text>
      </View>
      <Icon name="chevron-right" size={24} color="onPrimary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
  title: { fontSize: 17 },
});
