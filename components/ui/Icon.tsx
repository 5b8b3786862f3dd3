import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers: the text or control beside an icon carries its meaning. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const { colors } = useTheme();

  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
