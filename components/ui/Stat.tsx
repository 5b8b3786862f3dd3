import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { Text } from './Text';

export interface StatProps {
  value: string | number;
  label: string;
  color?: ColorName;
  labelColor?: ColorName;
  large?: boolean;
}

export function Stat({ value, label, color, labelColor = 'textMuted', large }: StatProps) {
  return (
    <View accessible aria-label={`${value} ${label}`}>
      <Text variant={large ? 'title' : 'heading'} color={color} tabular>
        {value}
      </Text>
      <Text variant="caption" color={labelColor}>
        {label}
      </Text>
    </View>
  );
}
