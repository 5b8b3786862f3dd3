import { tz } from '@date-fns/tz';
import { addDays, differenceInCalendarDays, format, getHours, parseISO } from 'date-fns';

import i18n from '@/i18n';

/** An ISO 8601 timestamp with an offset, epoch milliseconds, or a Date. */
export type Instant = string | number | Date;

const ISO_DATE_FORMAT = 'yyyy-MM-dd';

export function formatTime(instant: Instant, timezone: string): string {
  return format(instant, 'HH:mm', { in: tz(timezone) });
}

export function formatTimeRange(start: Instant, end: Instant, timezone: string): string {
  return `${formatTime(start, timezone)}–${formatTime(end, timezone)}`;
}

/** Drops the seconds from an `HH:mm:ss` value. */
export function formatClockTime(time: string): string {
  return time.slice(0, 5);
}

export function formatHour(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}

export function formatDayAndTime(instant: Instant, timezone: string, now: Instant): string {
  const time = formatTime(instant, timezone);
  const daysAgo = differenceInCalendarDays(now, instant, { in: tz(timezone) });
  if (daysAgo === 0) return `${i18n.t('common.today')} ${time}`;
  if (daysAgo === 1) return `${i18n.t('common.yesterday')} ${time}`;
  return `${formatShortDate(getLocalDate(instant, timezone))} ${time}`;
}

/** The time alone when `instant` is on the same local day as `now`; otherwise with its day. */
export function formatRecentTime(instant: Instant, timezone: string, now: Instant): string {
  const isToday = getLocalDate(instant, timezone) === getLocalDate(now, timezone);
  return isToday ? formatTime(instant, timezone) : formatDayAndTime(instant, timezone, now);
}

export function getLocalDate(instant: Instant, timezone: string): string {
  return format(instant, ISO_DATE_FORMAT, { in: tz(timezone) });
}

export function getLocalHour(instant: Instant, timezone: string): number {
  return getHours(instant, { in: tz(timezone) });
}

export function shiftDate(date: string, dayCount: number): string {
  return format(addDays(parseISO(date), dayCount), ISO_DATE_FORMAT);
}

export function formatLongDate(date: string): string {
  return format(parseISO(date), 'EEEE d MMMM');
}

export function formatShortDate(date: string): string {
  return format(parseISO(date), 'd MMM');
}

export function formatShortDay(date: string): string {
  return format(parseISO(date), 'EEE d');
}

export function formatWeekday(date: string): string {
  return format(parseISO(date), 'EEEE');
}
