import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing, toneColors } from '@/constants/theme';
import { appearancesByTool } from '@/utils/chat/toolAppearance';
import type { Tool } from '@/utils/chat/types';

interface ExampleRowProps {
  tool: Tool;
  text: string;
  /** The name of the ability that the example shows. */
  title?: string;
  disabled?: boolean;
  onSend: (text: string) => void;
}

export function ExampleRow({ tool, text, title, disabled, onSend }: ExampleRowProps) {
  const { icon, tone } = appearancesByTool[tool];

  return (
    <Touchable disabled={disabled} onPress={() => onSend(text)} style={styles.row}>
      <Icon name={icon} color={toneColors[tone].foreground} />
      <View style={styles.texts}>
        {title ? (
          <Text variant="caption" color="textMuted">
            {title}
          </Text>
        ) : null}
        <Text color={disabled ? 'textMuted' : 'text'}>{text}</Text>
      </View>
      <Icon name="arrow-top-right" size={18} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
