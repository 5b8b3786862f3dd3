import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServerTime } from '@/hooks/useServerTime';
import { useAppSelector } from '@/redux/hooks';
import { selectIsSubscribed } from '@/redux/liveUpdatesSlice';
import type { RatioReport } from '@/utils/day/types';
import { formatRecentTime } from '@/utils/format';

interface LiveBadgeProps {
  report: RatioReport;
  hasRefreshFailed: boolean;
}

export function LiveBadge({ report, hasRefreshFailed }: LiveBadgeProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isSubscribed = useAppSelector(selectIsSubscribed);
  const time = formatRecentTime(report.generatedAt, report.centre.timezone, useServerTime());

  // The screen's banner gives the time in both cases.
  if (!isOnline || hasRefreshFailed) return null;
  if (!isSubscribed) return <Badge label={t('ratios.updated', { time })} />;
  return <Badge dot tone="primary" label={t('ratios.live', { time })} />;
}
