import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { ContentColumn } from '@/components/ui/ContentColumn';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useAppDispatch } from '@/redux/hooks';
import { lockSession } from '@/utils/session';

interface CurrentUserBarProps {
  displayName: string;
}

export function CurrentUserBar({ displayName }: CurrentUserBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const { top: paddingTop } = useSafeAreaInsets();

  return (
    <View testID="current-user-bar" style={{ paddingTop, backgroundColor: colors.primaryTint }}>
      <ContentColumn style={styles.row}>
        <Icon name="account-circle" size={22} color="primary" />
        <Text weight="semibold" numberOfLines={1} style={styles.name}>
          {displayName}
        </Text>
        <Button
          variant="text"
          size="compact"
          icon="lock-outline"
          label={t('sharedDevice.lock')}
          onPress={() => dispatch(lockSession())}
        />
      </ContentColumn>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  name: { flex: 1 },
});
