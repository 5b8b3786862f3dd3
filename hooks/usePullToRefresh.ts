import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useIsOnline } from './useIsOnline';
import { useTheme } from './useTheme';

/** Props for a RefreshControl that spins for the user's pull only, not for background refetches. */
export function usePullToRefresh(refresh?: () => unknown): RefreshControlProps {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await refresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  return {
    // A refetch is paused while offline, which would leave the indicator spinning.
    refreshing: isRefreshing && isOnline,
    onRefresh: () => void handleRefresh(),
    tintColor: colors.primary,
    colors: [colors.primary],
    progressBackgroundColor: colors.surface,
  };
}
