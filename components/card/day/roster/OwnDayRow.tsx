import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { formatLocation, formatShiftTimes } from '@/utils/day/staffText';
import type { RosterDay, RosterReport } from '@/utils/day/types';
import { formatShortDay } from '@/utils/format';

interface OwnDayRowProps {
  day: RosterDay;
  report: RosterReport;
}

export function OwnDayRow({ day, report }: OwnDayRowProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isToday = day.date === report.today;
  const leave = day.leave.at(0);

  return (
    <View
      accessible
      testID={`roster-day-${day.date}`}
      style={[styles.day, !isLargeText && styles.row]}
    >
      <Text weight="semibold" color={isToday ? 'primary' : 'text'} style={styles.date}>
        {formatShortDay(day.date)}
      </Text>
      <View style={[styles.shifts, !isLargeText && styles.fill]}>
        {leave && (
          <View style={styles.shift}>
            <Badge tone="info" label={leave.type} />
          </View>
        )}
        {!leave &&
          day.shifts.map((shift) => (
            <View key={shift.id} style={styles.shift}>
              <Text tabular>{formatShiftTimes(shift, report.centre.timezone)}</Text>
              <Text color="textMuted">{formatLocation(shift)}</Text>
            </View>
          ))}
        {!leave && day.shifts.length === 0 && (
          <Text color="textMuted">{t('myDay.week.dayOff')}</Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { paddingVertical: 14 },
  row: { flexDirection: 'row', gap: spacing.sm },
  date: { minWidth: 64 },
  shifts: { gap: spacing.xs },
  fill: { flex: 1 },
  shift: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
