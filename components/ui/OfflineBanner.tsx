import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSelectedCentre } from '@/hooks/useSelectedCentre';
import { useTheme } from '@/hooks/useTheme';
import { getServerTime, toServerTime } from '@/utils/api/serverClock';
import { formatRecentTime } from '@/utils/format';

import { Icon } from './Icon';
import { Text } from './Text';

interface OfflineBannerProps {
  /** When the data on screen was fetched, by the device's clock; 0 when it never was. */
  updatedAt?: number;
}

export function OfflineBanner({ updatedAt = 0 }: OfflineBannerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { timezone } = useSelectedCentre();
  const isOnline = useIsOnline();

  if (isOnline) return null;

  const time = formatRecentTime(toServerTime(updatedAt), timezone, getServerTime());

  return (
    <View
      accessible
      role="alert"
      testID="offline-banner"
      style={[styles.banner, { backgroundColor: colors.warningTint }]}
    >
      <Icon name="cloud-off-outline" size={16} color="warning" />
      <Text variant="caption" color="warning" style={styles.text}>
        <Text variant="caption" weight="semibold" color="warning">
          {t('common.noConnection')}
        </Text>
        {updatedAt > 0 && ` · ${t('common.lastUpdated', { time })}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flexShrink: 1 },
});
