import { StyleSheet, useWindowDimensions } from 'react-native';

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
  const { fontScale } = useWindowDimensions();
  const minWidth = sizes.button * Math.max(1, fontScale);

  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.button, { minWidth }]}
    >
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
    paddingHorizontal: 2,
  },
});
