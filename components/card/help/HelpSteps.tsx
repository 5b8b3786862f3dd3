import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { Schema } from '@/utils/api/types';

interface HelpStepsProps {
  steps: Schema<'HelpStep'>[];
}

export function HelpSteps({ steps }: HelpStepsProps) {
  const { colors } = useTheme();

  return steps.map(({ spans }, stepIndex) => (
    <View key={stepIndex} accessible style={styles.step}>
      <View style={[styles.number, { backgroundColor: colors.primaryTint }]}>
        <Text variant="badge" color="primary" tabular>
          {stepIndex + 1}
        </Text>
      </View>
      <Text style={styles.text}>
        {spans.map(({ text, isBold }, spanIndex) => (
          <Text key={spanIndex} weight={isBold ? 'semibold' : 'regular'}>
            {text}
          </Text>
        ))}
      </Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  number: {
    alignItems: 'center',
    minWidth: 22,
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderRadius: radii.pill,
  },
  text: { flex: 1 },
});
