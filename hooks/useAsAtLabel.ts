import { useTranslation } from 'react-i18next';

import { formatRecentTime } from '@/utils/format';

import { useServerTime } from './useServerTime';

/** Labels a snapshot taken at `instant`. The label gains a day once that day is over. */
export function useAsAtLabel(instant: string | undefined, timezone: string): string | undefined {
  const { t } = useTranslation();
  const now = useServerTime(60_000);

  return instant && t('common.asAt', { time: formatRecentTime(instant, timezone, now) });
}
