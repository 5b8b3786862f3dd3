import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowSection } from '@/components/card/day/RowSection';
import { EmptyState } from '@/components/ui/EmptyState';
import { spacing } from '@/constants/theme';
import type { RosterShift, RosterWeek, TeamReport } from '@/utils/day/types';
import { listWorkingDays } from '@/utils/day/weeks';
import { formatLongDate } from '@/utils/format';

import { DayTab } from './DayTab';
import { LeaveRow } from './LeaveRow';
import { ShiftRow } from './ShiftRow';

interface TeamWeekProps {
  report: TeamReport;
  week: RosterWeek;
  isEmbedded?: boolean;
}

export function TeamWeek({ report, week, isEmbedded }: TeamWeekProps) {
  const { t } = useTranslation();
  const [selectedDate, setSelectedDate] = useState(report.date);
  const day = week.days.find(({ date }) => date === selectedDate) ?? week.days[0];

  function renderShift(shift: RosterShift) {
    return <ShiftRow key={shift.id} shift={shift} timezone={report.centre.timezone} />;
  }

  return (
    <View testID="team-week" style={styles.week}>
      <View role="tablist" style={styles.tabs}>
        {listWorkingDays(week).map((each) => (
          <DayTab
            key={each.date}
            day={each}
            isSelected={each === day}
            onPress={() => setSelectedDate(each.date)}
          />
        ))}
      </View>
      <RowSection title={t('team.sections.unfilled')} tone="warning" isEmbedded={isEmbedded}>
        {day.shifts.filter(({ coverage }) => coverage !== 'filled').map(renderShift)}
      </RowSection>
      <RowSection title={t('team.sections.rostered')} isEmbedded={isEmbedded}>
        {day.shifts.filter(({ coverage }) => coverage === 'filled').map(renderShift)}
      </RowSection>
      {day.shifts.length === 0 && (
        <EmptyState
          icon="calendar-blank-outline"
          message={t('team.emptyDay', { date: formatLongDate(day.date) })}
        />
      )}
      <RowSection title={t('team.onLeave')} isEmbedded={isEmbedded}>
        {day.leave.map((leave) => (
          <LeaveRow key={leave.staffId} leave={leave} />
        ))}
      </RowSection>
    </View>
  );
}

const styles = StyleSheet.create({
  week: { gap: spacing.md },
  tabs: { flexDirection: 'row', gap: spacing.xs },
});
