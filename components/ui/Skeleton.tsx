import { View, type DimensionValue } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function Skeleton({ height, width = '100%', radius = 8 }: SkeletonProps) {
  const { colors } = useTheme();

  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.border }} />;
}
