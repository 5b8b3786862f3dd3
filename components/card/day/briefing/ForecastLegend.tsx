import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const ENTRIES = [
  { key: 'needed', color: 'brand', shape: 'bar' },
  { key: 'short', color: 'danger', shape: 'bar' },
  { key: 'rostered', color: 'text', shape: 'line' },
] as const;

export function ForecastLegend() {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.legend}>
      {ENTRIES.map(({ key, color, shape }) => (
        <View key={key} style={styles.entry}>
          <View style={[styles[shape], { backgroundColor: colors[color] }]} />
          <Text variant="caption" color="textMuted">
            {t(`briefing.forecast.legend.${key}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  bar: { width: 10, height: 10, borderRadius: 3 },
  line: { width: 14, height: 2 },
});
