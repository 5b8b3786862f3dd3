import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { User } from '@/utils/api/types';

interface AccountCardProps {
  user: User;
}

export function AccountCard({ user }: AccountCardProps) {
  const { t } = useTranslation();

  return (
    <Card>
      <View style={styles.identity}>
        <Avatar name={user.displayName} size={56} />
        <View style={styles.names}>
          <Text variant="heading">{user.displayName}</Text>
          <Text variant="caption" color="textMuted">
            {user.email || user.username}
          </Text>
        </View>
      </View>
      <View style={styles.badges}>
        <Badge label={t(`settings.loginKinds.${user.loginKind}`)} tone="neutral" />
        {user.mfaEnabled && (
          <Badge label={t('settings.mfaEnabled')} tone="primary" icon="shield-check-outline" />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
