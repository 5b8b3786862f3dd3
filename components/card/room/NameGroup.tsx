import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing, type ColorName } from '@/constants/theme';

interface NameGroupProps {
  label: string;
  color: ColorName;
  names: readonly string[];
}

export function NameGroup({ label, color, names }: NameGroupProps) {
  if (names.length === 0) return null;

  return (
    <View accessible>
      <Text variant="caption" weight="semibold" color={color}>
        {label}
      </Text>
      <View style={styles.names}>
        {names.map((name, index) => (
          <Text key={index} style={styles.name}>
            {name}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  names: { flexDirection: 'row', flexWrap: 'wrap' },
  name: { minWidth: '50%', paddingRight: spacing.sm, paddingTop: 2 },
});
