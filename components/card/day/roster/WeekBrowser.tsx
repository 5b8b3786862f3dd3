import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Stepper } from '@/components/card/day/Stepper';
import { QueryContent } from '@/components/ui/QueryContent';
import { Section } from '@/components/ui/Section';
import { useRosterWeek, type WeekRoute } from '@/hooks/useDayReports';
import type { RosterReport, RosterWeek, TeamReport } from '@/utils/day/types';
import { formatRelativeWeek, formatWeekDates } from '@/utils/day/weeks';
import { formatDuration, joinDetails, shiftDate } from '@/utils/format';

interface WeekBrowserProps {
  route: WeekRoute;
  report: RosterReport | TeamReport;
  children: (week: RosterWeek) => ReactNode;
}

/** Shows the report's week, and loads other weeks without disturbing the rest of the screen. */
export function WeekBrowser({ route, report, children }: WeekBrowserProps) {
  const { t } = useTranslation();
  const [weekOffset, setWeekOffset] = useState(0);
  const date = shiftDate(report.week.startsOn, weekOffset * 7);
  const isOtherWeek = weekOffset !== 0;
  const weekQuery = useRosterWeek(route, { centreId: report.centre.id, date }, isOtherWeek);
  const week = isOtherWeek ? weekQuery.data : report.week;

  return (
    <Section>
      <Stepper
        title={formatRelativeWeek(date, report.today)}
        detail={joinDetails([
          formatWeekDates(date),
          week &&
            week.rosteredMinutes > 0 &&
            t('myDay.week.rostered', { duration: formatDuration(week.rosteredMinutes) }),
        ])}
        previous={{
          accessibilityLabel: t('myDay.week.previous'),
          onPress: () => setWeekOffset(weekOffset - 1),
        }}
        next={{
          accessibilityLabel: t('myDay.week.next'),
          onPress: () => setWeekOffset(weekOffset + 1),
        }}
      />
      {isOtherWeek ? (
        <QueryContent query={weekQuery}>{children}</QueryContent>
      ) : (
        children(report.week)
      )}
    </Section>
  );
}
