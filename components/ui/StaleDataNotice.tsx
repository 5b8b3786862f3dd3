import { useTranslation } from 'react-i18next';

import { useSelectedCentre } from '@/hooks/useSelectedCentre';
import { getServerTime, toServerTime } from '@/utils/api/serverClock';
import { formatRecentTime } from '@/utils/format';

import { Callout } from './Callout';

interface StaleDataNoticeProps {
  updatedAt: number;
  onRetry: () => void;
}

export function StaleDataNotice({ updatedAt, onRetry }: StaleDataNoticeProps) {
  const { t } = useTranslation();
  const { timezone } = useSelectedCentre();
  const time = formatRecentTime(toServerTime(updatedAt), timezone, getServerTime());

  return (
    <Callout
      tone="warning"
      title={t('common.refreshFailed')}
      text={t('common.showingDataFrom', { time })}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
