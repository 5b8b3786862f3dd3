import { StyleSheet, View } from 'react-native';

import { HealthAlertBadge } from '@/components/card/room/HealthAlertBadge';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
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
      subtitle={subtitle}
      trailing={
        <View style={styles.badges}>
          <HealthAlertBadge alerts={healthAlerts} />
          {listRestrictedContacts(sheet).length > 0 && <RestrictionBadge />}
        </View>
      }
      showChevron
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  badges: { gap: spacing.xs },
});
