import { addDays, format, parseISO } from 'date-fns';
// @date-fns/tz is not used because it needs Intl polyfills on Hermes.
import { formatInTimeZone } from 'date-fns-tz';

import i18n from '@/i18n';

/** An ISO 8601 timestamp with an offset, epoch milliseconds, or a Date. */
export type Instant = string | number | Date;

const ISO_DATE_FORMAT = 'yyyy-MM-dd';

export function formatTime(instant: Instant, timezone: string): string {
  return formatInTimeZone(instant, timezone, 'HH:mm');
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

export function formatRelativeDay(date: string, today: string): string {
  if (date === today) return i18n.t('common.today');
  return date === shiftDate(today, -1) ? i18n.t('common.yesterday') : formatShortDate(date);
}

export function formatDayAndTime(instant: Instant, timezone: string, now: Instant): string {
  const day = formatRelativeDay(getLocalDate(instant, timezone), getLocalDate(now, timezone));
  return `${day} ${formatTime(instant, timezone)}`;
}

/** For use inside a sentence: the time, followed by the day unless that is the local day of `now`. */
export function formatRecentTime(instant: Instant, timezone: string, now: Instant): string {
  const time = formatTime(instant, timezone);
  const date = getLocalDate(instant, timezone);
  const today = getLocalDate(now, timezone);

  if (date === today) return time;
  if (date === shiftDate(today, -1)) return i18n.t('common.timeYesterday', { time });
  return i18n.t('common.timeOnDate', { time, date: formatShortDate(date) });
}

export function getLocalDate(instant: Instant, timezone: string): string {
  return formatInTimeZone(instant, timezone, ISO_DATE_FORMAT);
}

export function getLocalHour(instant: Instant, timezone: string): number {
  return Number(formatInTimeZone(instant, timezone, 'H'));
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
