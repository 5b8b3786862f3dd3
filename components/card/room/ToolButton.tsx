import { StyleSheet } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/theme';
import type { Appearance } from '@/utils/actions/types';

interface ToolButtonProps extends Appearance {
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
}

export function ToolButton({
  icon,
  tone,
  label,
  accessibilityLabel = label,
  onPress,
}: ToolButtonProps) {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.button}>
      <IconTile icon={icon} tone={tone} size={42} />
      <Text variant="badge" weight="medium">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: sizes.button,
    paddingHorizontal: 2,
  },
});
