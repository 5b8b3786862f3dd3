import { onlineManager } from '@tanstack/react-query';
import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { useTheme } from '@/hooks/useTheme';
import { useDeviceServices } from '@/services/DeviceServicesContext';
import { queryClient } from '@/utils/api/queryClient';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { crashReporter } = useDeviceServices();

  useEffect(() => crashReporter.recordError(error), [crashReporter, error]);

  function restartApp() {
    // Cached data may be what failed to render. Offline it is all there is, so it stays.
    if (onlineManager.isOnline()) queryClient.clear();
    void retry();
  }

  return (
    <View style={[styles.container, { backgroundColor: colors.background }]}>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('errors.crashTitle')}
        message={t('errors.crashMessage')}
        action={{ label: t('errors.restart'), onPress: restartApp }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center' },
});
