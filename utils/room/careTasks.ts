import i18n from '@/i18n';
import { formatDuration, formatTime, getElapsedMinutes } from '@/utils/format';

import { listSleepingChildren } from './rooms';
import type { CareTask, ChildStatus, RoomStatus } from './types';

export interface CareTaskSummary {
  task: CareTask;
  children: ChildStatus[];
  isDue: boolean;
  timing: string;
}

function formatTimeAgo(instant: string, now: number): string {
  return i18n.t('room.due.ago', { duration: formatDuration(getElapsedMinutes(instant, now)) });
}

/** One check covers every sleeper. It turns due at the server's time, without waiting for a refetch. */
function summariseSleepCheck(status: RoomStatus, timezone: string, now: number): CareTaskSummary[] {
  if (!status.nextSleepCheckAt) return [];

  const dueTask = status.dueTasks.find(({ task }) => task === 'sleepCheck');
  const time = formatTime(status.nextSleepCheckAt, timezone);
  return [
    {
      task: 'sleepCheck',
      children: listSleepingChildren(status),
      isDue: dueTask !== undefined || Date.parse(status.nextSleepCheckAt) <= now,
      timing: dueTask ? formatTimeAgo(dueTask.lastDoneAt, now) : i18n.t('room.due.dueAt', { time }),
    },
  ];
}

export function summariseCareTasks(
  status: RoomStatus,
  timezone: string,
  now: number,
): CareTaskSummary[] {
  const otherTasks = status.dueTasks
    .filter(({ task }) => task !== 'sleepCheck')
    .map(({ task, childIds, lastDoneAt }) => ({
      task,
      children: status.children.filter(({ id }) => childIds.includes(id)),
      isDue: true,
      timing: formatTimeAgo(lastDoneAt, now),
    }));
  return [...summariseSleepCheck(status, timezone, now), ...otherTasks];
}
