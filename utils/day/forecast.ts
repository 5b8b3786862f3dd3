import i18n from '@/i18n';
import { formatHour, joinDetails } from '@/utils/format';

import type { BriefingReport, ForecastHour } from './types';

/** An even number, so that the middle grid line is a whole educator. */
export function getAxisMaximum(hours: ForecastHour[]): number {
  const counts = hours.flatMap((entry) => [entry.requiredCount ?? 0, entry.rosteredCount]);
  return Math.ceil(Math.max(1, ...counts) / 2) * 2;
}

/** The first short hour, else the hour with most children. `hours` must not be empty. */
export function findDefaultHour(hours: ForecastHour[]): ForecastHour {
  const busiest = hours.reduce((best, entry) =>
    entry.childCount > best.childCount ? entry : best,
  );
  return hours.find((entry) => entry.missingCount > 0) ?? busiest;
}

export function formatHourRange({ hour }: ForecastHour): string {
  return `${formatHour(hour)}–${formatHour(hour + 1)}`;
}

export function formatHourCounts({
  childCount,
  requiredCount,
  rosteredCount,
}: ForecastHour): string {
  return joinDetails([
    i18n.t('common.childCount', { count: childCount }),
    requiredCount === null
      ? i18n.t('ratios.status.missingRule')
      : i18n.t('briefing.forecast.neededCount', { count: requiredCount }),
    i18n.t('briefing.forecast.rosteredCount', { count: rosteredCount }),
  ]);
}

/** Names each of `rooms` that is short at `hour`. Empty when none is. */
export function formatShortRooms(rooms: BriefingReport['rooms'], hour: number): string {
  return rooms
    .flatMap(({ room, hours }) => {
      const count = hours.find((entry) => entry.hour === hour)?.missingCount;
      return count ? i18n.t('briefing.forecast.roomShort', { roomName: room.name, count }) : [];
    })
    .join(' ');
}
