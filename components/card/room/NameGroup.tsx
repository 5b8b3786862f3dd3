import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/theme';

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
      <Text>{names.join(', ')}</Text>
    </View>
  );
}
