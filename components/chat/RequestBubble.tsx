import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface RequestBubbleProps {
  text: string;
}

export function RequestBubble({ text }: RequestBubbleProps) {
  const { colors } = useTheme();

  return (
    <View testID="chat-request" style={[styles.bubble, { backgroundColor: colors.primary }]}>
      <Text selectable variant="message" color="onPrimary">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '82%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 20,
    borderBottomRightRadius: spacing.xs,
  },
});
