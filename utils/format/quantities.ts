import { differenceInMinutes } from 'date-fns';

import i18n from '@/i18n';

import type { Instant } from './dates';

const MAX_AGE_SHOWN_IN_MONTHS = 23;

const currencyFormat = new Intl.NumberFormat('en-AU', { style: 'currency', currency: 'AUD' });

/** Whole minutes from `start` to `end`; 0 when `end` is earlier. */
export function getElapsedMinutes(start: Instant, end: Instant): number {
  return Math.max(0, differenceInMinutes(end, start));
}

export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return i18n.t('common.duration.minutes', { minutes });
  if (minutes === 0) return i18n.t('common.duration.hours', { hours });
  return i18n.t('common.duration.hoursAndMinutes', { hours, minutes });
}

export function formatShortDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0 || minutes === 0) return formatDuration(totalMinutes);
  return i18n.t('common.duration.short', { hours, minutes: String(minutes).padStart(2, '0') });
}

export function formatAge(ageMonths: number): string {
  if (ageMonths === 0) return i18n.t('common.age.newborn');
  if (ageMonths <= MAX_AGE_SHOWN_IN_MONTHS)
    return i18n.t('common.age.months', { count: ageMonths });

  const years = i18n.t('common.age.years', { count: Math.floor(ageMonths / 12) });
  const monthCount = ageMonths % 12;
  return monthCount === 0
    ? years
    : `${years} ${i18n.t('common.age.months', { count: monthCount })}`;
}

export function formatMoney(cents: number): string {
  return currencyFormat.format(cents / 100);
}
