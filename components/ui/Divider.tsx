import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface DividerProps {
  color?: ColorName;
}

export function Divider({ color = 'border' }: DividerProps) {
  const { colors } = useTheme();

  return <View style={[styles.divider, { backgroundColor: colors[color] }]} />;
}

const styles = StyleSheet.create({
  divider: { height: 1 },
});
