import i18n from '@/i18n';
import type { Centre } from '@/utils/api/types';
import { formatLongDate, joinDetails } from '@/utils/format';

/** Names what the reports cover. Under "All my centres", the user's role may permit only one. */
export function formatScope(reports: { centre: Centre }[] = []): string | undefined {
  return reports.length > 1 ? i18n.t('centres.all') : reports.at(0)?.centre.name;
}

export function formatScopeAndDate(reports: { centre: Centre; date: string }[] = []): string {
  const date = reports.at(0)?.date;
  return joinDetails([formatScope(reports), date && formatLongDate(date)]);
}
