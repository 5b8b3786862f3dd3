import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { NoteList } from '@/components/ui/NoteList';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useServerTime } from '@/hooks/useServerTime';
import { describeOwnDay, formatShiftTimes } from '@/utils/day/staffText';
import type { RosterReport, StaffArguments } from '@/utils/day/types';
import { formatTime, getElapsedMinutes } from '@/utils/format';

import { ShiftButtons } from './ShiftButtons';

interface ShiftCardProps {
  report: RosterReport;
  onPropose: (staffArguments: StaffArguments) => void;
}

export function ShiftCard({ report, onPropose }: ShiftCardProps) {
  const { t } = useTranslation();
  const now = useServerTime();
  const { presence, currentShift: shift, signedOutAt, breakAnswer } = report;
  const { timezone } = report.centre;
  const { title, detail } = describeOwnDay(report, now);
  const offShiftLabel = signedOutAt
    ? t('myDay.signedOut', { time: formatTime(signedOutAt, timezone) })
    : t('myDay.notSignedIn');

  return (
    <Card testID="shift-card">
      <View style={styles.status}>
        {presence ? (
          <Badge
            dot
            tone="primary"
            label={t('myDay.signedIn', { time: formatTime(presence.signedInAt, timezone) })}
          />
        ) : (
          <Badge icon="clock-outline" label={offShiftLabel} />
        )}
        {shift && (
          <Text variant="caption" color="textMuted">
            {t('myDay.shift', { times: formatShiftTimes(shift, timezone) })}
          </Text>
        )}
      </View>
      <View>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="textMuted">{detail}</Text>
      </View>
      {presence && shift && (
        <ProgressBar
          accessibilityLabel={t('myDay.shiftProgress')}
          progress={
            getElapsedMinutes(shift.startsAt, now) / getElapsedMinutes(shift.startsAt, shift.endsAt)
          }
        />
      )}
      {breakAnswer && <NoteList notes={[breakAnswer]} />}
      <ShiftButtons presence={presence} onPropose={onPropose} />
    </Card>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
