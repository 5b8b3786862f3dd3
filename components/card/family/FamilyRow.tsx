import { StyleSheet, View } from 'react-native';

import { HealthAlertBadge } from '@/components/card/room/HealthAlertBadge';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { listRestrictedContacts } from '@/utils/families/directory';
import type { ContactSheet } from '@/utils/families/types';

import { RestrictionBadge } from './RestrictionBadge';

interface FamilyRowProps {
  sheet: ContactSheet;
  subtitle: string;
  onPress: () => void;
}

export function FamilyRow({ sheet, subtitle, onPress }: FamilyRowProps) {
  const { child, healthAlerts } = sheet;

  return (
    <ListRow
      leading={<Avatar name={child.name} />}
      title={child.name}
      subtitle={
        <View style={styles.details}>
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
          <HealthAlertBadge alerts={healthAlerts} />
          {listRestrictedContacts(sheet).length > 0 && <RestrictionBadge />}
        </View>
      }

      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
});
