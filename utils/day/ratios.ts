import i18n from '@/i18n';
import type { Appearance } from '@/utils/actions/types';
import { joinDetails } from '@/utils/format';

import type { Ratio, RatioReport, RoomRatio } from './types';

export const ratioAppearances: Record<Ratio['status'], Appearance> = {
  breach: { icon: 'alert', tone: 'danger' },
  missingRule: { icon: 'help-circle', tone: 'danger' },
  atLimit: { icon: 'equal', tone: 'warning' },
  ok: { icon: 'check', tone: 'primary' },
  noChildren: { icon: 'minus', tone: 'neutral' },
};

/** The ages of the children who are present, and the ratios that apply to them. */
export function formatAgeBands({ ageBands }: Ratio): string {
  if (ageBands.length === 0) return '';
  const groupSizes = new Set(ageBands.flatMap((band) => band.childrenPerEducator ?? []));
  return joinDetails([
    i18n.t(`ratios.ageBands.${ageBands.length > 1 ? 'mixed' : ageBands[0].ageBand}`),
    [...groupSizes].map((size) => `1:${size}`).join(', '),
  ]);
}

export function formatRatioCounts({ childCount, educatorCount, requiredCount }: Ratio): string {
  return joinDetails([
    i18n.t('common.childCount', { count: childCount }),
    i18n.t('ratios.educatorCount', { count: educatorCount }),
    requiredCount !== null && i18n.t('ratios.requiredCount', { count: requiredCount }),
  ]);
}

export function formatSpareEducators({ spareEducators }: RoomRatio): string {
  if (spareEducators.length === 0) return i18n.t('ratios.noSpare');
  return spareEducators
    .map(({ roomName, educatorCount }) =>
      i18n.t('ratios.spare', { roomName, count: educatorCount }),
    )
    .join(' ');
}

export function sortBreachesFirst(reports: RatioReport[]): RatioReport[] {
  return [...reports].sort((first, second) => Number(second.hasBreach) - Number(first.hasBreach));
}
