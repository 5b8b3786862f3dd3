import { isBefore } from 'date-fns';

import i18n from '@/i18n';
import { formatDuration, formatTimeRange, getElapsedMinutes, joinDetails } from '@/utils/format';

import type { RosterReport, RosterShift, StaffPresence } from './types';

export function formatShiftTimes({ startsAt, endsAt }: RosterShift, timezone: string): string {
  return formatTimeRange(startsAt, endsAt, timezone);
}

/** The room of a shift or a sign-in. One with no room is non-contact time. */
export function formatLocation({ roomName }: { roomName: string | null }): string {
  return roomName ?? i18n.t('myDay.nonContact');
}

export function formatActivity(presence: Pick<StaffPresence, 'activity' | 'roomName'>): string {
  return presence.activity === 'onBreak' ? i18n.t('myDay.onBreak') : formatLocation(presence);
}

/** The two lines that head My day. `now` is the server's time. */
export function describeOwnDay(
  report: RosterReport,
  now: number,
): { title: string; detail: string } {
  const { presence, currentShift, currentLeave, signedOutAt } = report;
  if (presence) {
    return { title: formatActivity(presence), detail: formatProgress(report, presence, now) };
  }
  const hasShiftAhead =
    currentShift && (!signedOutAt || !isBefore(currentShift.startsAt, signedOutAt));
  if (hasShiftAhead) {
    return { title: formatLocation(currentShift), detail: formatShiftStart(currentShift, now) };
  }
  if (signedOutAt) return { title: i18n.t('myDay.finished'), detail: i18n.t('myDay.finishedHint') };
  return {
    title: currentLeave?.type ?? i18n.t('myDay.noShiftToday'),
    detail: i18n.t('myDay.noShiftHint'),
  };
}

function formatProgress(
  { breakMinutes }: RosterReport,
  presence: StaffPresence,
  now: number,
): string {
  if (presence.activity === 'onBreak') {
    return i18n.t('myDay.breakProgress', {
      duration: formatDuration(getElapsedMinutes(presence.activityStartedAt, now)),
      location: formatLocation(presence),
    });
  }
  return joinDetails([
    i18n.t('myDay.soFar', {
      duration: formatDuration(getElapsedMinutes(presence.signedInAt, now)),
    }),
    breakMinutes === null
      ? i18n.t('myDay.noBreakYet')
      : i18n.t('myDay.breakTaken', { duration: formatDuration(breakMinutes) }),
  ]);
}

function formatShiftStart({ startsAt, endsAt }: RosterShift, now: number): string {
  const remainingMinutes = getElapsedMinutes(now, startsAt);
  if (remainingMinutes > 0) {
    return i18n.t('myDay.startsIn', { duration: formatDuration(remainingMinutes) });
  }
  return i18n.t(isBefore(now, endsAt) ? 'myDay.shiftStarted' : 'myDay.shiftEnded');
}
