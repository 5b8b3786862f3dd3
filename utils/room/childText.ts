import i18n from '@/i18n';
import { formatAge, formatTime, joinDetails } from '@/utils/format';

import type { ChildStatus } from './types';

export function describeLastFeed({ lastFeed }: ChildStatus, timezone: string): string | null {
  if (!lastFeed) return null;

  const time = formatTime(lastFeed.occurredAt, timezone);
  if (lastFeed.mealType) return `${i18n.t(`actions.mealTypes.${lastFeed.mealType}`)} ${time}`;
  return `${i18n.t(lastFeed.amountMl === null ? 'actions.recordTypes.meal' : 'actions.recordTypes.bottle')} ${time}`;
}

export function describeSleep(
  { asleepSince, lastWokeAt }: ChildStatus,
  timezone: string,
): string | null {
  if (asleepSince)
    return i18n.t('room.status.asleepSince', { time: formatTime(asleepSince, timezone) });
  return lastWokeAt && i18n.t('room.status.woke', { time: formatTime(lastWokeAt, timezone) });
}

export function describeAttendance(
  { signedInAt, signedOutAt }: ChildStatus,
  timezone: string,
): string {
  return joinDetails([
    signedInAt && i18n.t('room.status.signedIn', { time: formatTime(signedInAt, timezone) }),
    signedOutAt && i18n.t('room.status.signedOut', { time: formatTime(signedOutAt, timezone) }),
  ]);
}

function describeLastCare(child: ChildStatus, timezone: string): string {
  const { lastNappyAt, asleepSince } = child;
  return joinDetails([
    lastNappyAt && i18n.t('room.status.nappy', { time: formatTime(lastNappyAt, timezone) }),
    describeLastFeed(child, timezone),
    !asleepSince && describeSleep(child, timezone),
  ]);
}

/** The line under a child's name: their last care, else their attendance, else their age. */
export function describeChildStatus(child: ChildStatus, timezone: string): string {
  const lastCare = child.presence === 'here' ? describeLastCare(child, timezone) : '';
  return lastCare || describeAttendance(child, timezone) || formatAge(child.ageMonths);
}
