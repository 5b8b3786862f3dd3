import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useIsOnline } from './useIsOnline';

/** Screen readers do not read the offline banner when it appears. */
export function useOfflineAnnouncement(): void {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) AccessibilityInfo.announceForAccessibility(t('common.noConnection'));
  }, [isOnline, t]);
}
