import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface QuotedTextProps {
  label?: string;
  text: string;
}

export function QuotedText({ label, text }: QuotedTextProps) {
  const { colors } = useTheme();
  if (!text) return null;

  return (
    <View style={[styles.quote, { backgroundColor: colors.background }]}>
      {label ? (
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
      ) : null}
      <Text selectable>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { gap: spacing.xs, padding: spacing.md, borderRadius: radii.tile },
});
