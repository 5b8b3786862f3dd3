import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing, typography } from '@/constants/theme';
import i18n from '@/i18n';
import { formatHourCounts, getAxisMaximum } from '@/utils/day/forecast';
import type { ForecastHour } from '@/utils/day/types';
import { formatHour, joinDetails } from '@/utils/format';

import { CANVAS_HEIGHT, ForecastCanvas, PLOT_HEIGHT, PLOT_TOP } from './ForecastCanvas';

interface ForecastChartProps {
  hours: ForecastHour[];
  selectedIndex: number;
  onSelectHour: (hour: number) => void;
}

const HOUR_LABEL_INTERVAL = 3;
const HOUR_LABEL_WIDTH = 44;

function describeBar(entry: ForecastHour): string {
  const count = entry.missingCount;
  return joinDetails([
    formatHour(entry.hour),
    formatHourCounts(entry),
    count > 0 && i18n.t('briefing.forecast.shortCount', { count }),
  ]);
}

/** Skia draws the bars. The buttons laid over them serve both touch and screen readers. */
export function ForecastChart({ hours, selectedIndex, onSelectHour }: ForecastChartProps) {
  const [width, setWidth] = useState(0);
  const axisMaximum = getAxisMaximum(hours);
  const columnWidth = width / hours.length;
  // The plot has a fixed size. Its figures are repeated below it in text that does scale.
  const labelProps = { variant: 'caption', color: 'textMuted', allowFontScaling: false } as const;

  return (
    <View testID="forecast-chart" style={styles.chart}>
      <View aria-hidden style={styles.countAxis}>
        {[axisMaximum, axisMaximum / 2, 0].map((count) => (
          <Text key={count} align="right" {...labelProps}>
            {count}
          </Text>
        ))}
      </View>
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          {width > 0 && (
            <ForecastCanvas
              hours={hours}
              selectedIndex={selectedIndex}
              axisMaximum={axisMaximum}
              width={width}
            />
          )}
          {hours.map(
            ({ hour }, index) =>
              index % HOUR_LABEL_INTERVAL === 0 && (
                <Text
                  key={hour}
                  align="center"
                  style={[styles.hourLabel, { left: (index + 0.5) * columnWidth }]}
                  {...labelProps}
                >
                  {formatHour(hour)}
                </Text>
              ),
          )}
        </View>
        {hours.map((entry, index) => (
          <Touchable
            key={entry.hour}
            aria-label={describeBar(entry)}
            aria-selected={index === selectedIndex}
            onPress={() => onSelectHour(entry.hour)}
            style={styles.column}
          >
            {entry.missingCount > 0 && <Icon name="alert" size={14} color="danger" />}
            {entry.requiredCount === null && <Icon name="help-circle" size={14} color="danger" />}
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const LABEL_HEIGHT = typography.caption.lineHeight;

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.sm },
  countAxis: {
    justifyContent: 'space-between',
    height: PLOT_HEIGHT + LABEL_HEIGHT,
    marginTop: PLOT_TOP - LABEL_HEIGHT / 2,
  },
  plot: { flex: 1, flexDirection: 'row', height: CANVAS_HEIGHT + LABEL_HEIGHT + 2 },
  column: { flex: 1, alignItems: 'center', paddingTop: 2 },
  hourLabel: {
    position: 'absolute',
    bottom: 0,
    width: HOUR_LABEL_WIDTH,
    marginLeft: -HOUR_LABEL_WIDTH / 2,
  },
});
