import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { formatAge, joinDetails } from '@/utils/format';
import type { RollChild } from '@/utils/roll/types';
import { getHealthAlertTone } from '@/utils/room/healthAlerts';

interface RollChildRowProps {
  sheet: RollChild;
  isAccounted: boolean;
  onToggle: () => void;
  onOpenContacts: () => void;
}

/** The Call button and the tick are at opposite ends, so that a hurried tap cannot confuse them. */
export function RollChildRow({ sheet, isAccounted, onToggle, onOpenContacts }: RollChildRowProps) {
  const { t } = useTranslation();
  const { child, healthAlerts } = sheet;
  const alertColor = getHealthAlertTone(healthAlerts);
  const alertSummary = (
    <View style={styles.alerts}>
      <Icon name="medical-bag" size={16} color={alertColor} />
      <Text variant="caption" weight="semibold" color={alertColor} style={styles.fill}>
        {joinDetails(healthAlerts.map(({ title }) => title))}
      </Text>
    </View>
  );

  return (
    <View style={styles.row}>
      <IconButton
        icon="phone"
        accessibilityLabel={t('roll.callContacts', { name: child.name })}
        onPress={onOpenContacts}
      />
      <View style={styles.fill}>
        <ListRow
          role="checkbox"
          checked={isAccounted}
          title={child.name}
          subtitle={healthAlerts.length > 0 ? alertSummary : formatAge(child.ageMonths)}
          onPress={onToggle}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  alerts: { flexDirection: 'row', gap: spacing.xs },
  fill: { flex: 1 },
});
