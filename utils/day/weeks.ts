import { differenceInCalendarISOWeeks, getISODay, parseISO } from 'date-fns';

import i18n from '@/i18n';
import { formatShortDate, shiftDate } from '@/utils/format';

import type { RosterDay, RosterWeek } from './types';

const WEEKDAY_COUNT = 5;

export function formatWeekDates(date: string): string {
  const monday = shiftDate(date, 1 - getISODay(parseISO(date)));
  return `${formatShortDate(monday)} – ${formatShortDate(shiftDate(monday, 6))}`;
}

export function formatRelativeWeek(date: string, today: string): string {
  const offset = differenceInCalendarISOWeeks(parseISO(date), parseISO(today));
  if (offset === 0) return i18n.t('myDay.week.current');
  return i18n.t(offset > 0 ? 'myDay.week.ahead' : 'myDay.week.ago', { count: Math.abs(offset) });
}

/** Monday to Friday, and any weekend day that has a shift. */
export function listWorkingDays({ days }: RosterWeek): RosterDay[] {
  return days.filter((day, index) => index < WEEKDAY_COUNT || day.shifts.length > 0);
}

export function countUnfilledShifts({ shifts }: RosterDay): number {
  return shifts.filter(({ coverage }) => coverage !== 'filled').length;
}
