import { StyleSheet, View } from 'react-native';

import { radii, toneColors, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { getInitials } from '@/utils/format';

import { Icon } from './Icon';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  size?: number;
  selected?: boolean;
}

const avatarTones: Tone[] = ['primary', 'warning', 'info', 'sleep'];

/** Hashes `name`, so that a person has the same colour on every screen. */
function getAvatarTone(name: string): Tone {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarTones[checksum % avatarTones.length] ?? 'primary';
}

export function Avatar({ name, size = 40, selected }: AvatarProps) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[getAvatarTone(name)];
  const backgroundColor = selected ? colors.primary : colors[background];

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      {selected ? (
        <Icon name="check" size={size / 2} color="onPrimary" />
      ) : (
        <Text
          weight="semibold"
          color={foreground}
          allowFontScaling={false}
          style={{ fontSize: Math.round(size * 0.35), lineHeight: size / 2 }}
        >
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
