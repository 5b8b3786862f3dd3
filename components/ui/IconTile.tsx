import { StyleSheet, View } from 'react-native';

import { radii, toneColors, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone | 'onPrimary';
  size?: number;
}

const tileColors = {
  ...toneColors,
  onPrimary: { foreground: 'onPrimary', background: 'onPrimaryTint' },
} as const;

export function IconTile({ icon, tone = 'primary', size = 40 }: IconTileProps) {
  const { colors } = useTheme();
  const { foreground, background } = tileColors[tone];

  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors[background] }]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
});
