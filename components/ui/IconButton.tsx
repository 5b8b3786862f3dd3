import { StyleSheet } from 'react-native';

import { radii, sizes } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: 'outline' | 'plain' | 'primary';
  size?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'outline',
  size = sizes.touchTarget,
  disabled,
}: IconButtonProps) {
  const { colors } = useTheme();
  const enabledColor = variant === 'primary' ? 'onPrimary' : 'text';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        { width: size, height: size },
        variant === 'outline' && [
          styles.outlined,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ],
        variant === 'primary' && { backgroundColor: disabled ? colors.border : colors.primary },
      ]}
    >
      <Icon
        name={icon}
        size={variant === 'plain' ? 26 : 24}
        color={disabled ? 'controlBorder' : enabledColor}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  outlined: { borderWidth: 1 },
});
