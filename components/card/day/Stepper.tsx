import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

interface StepButton {
  accessibilityLabel: string;
  onPress: () => void;
  disabled?: boolean;
}

interface StepperProps {
  title: string;
  detail: string;
  previous: StepButton;
  next: StepButton;
}

export function Stepper({ title, detail, previous, next }: StepperProps) {
  return (
    <View style={styles.row}>
      <IconButton icon="chevron-left" variant="plain" {...previous} />
      <View accessible aria-live="polite" style={styles.texts}>
        <Text weight="semibold" align="center">
          {title}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {detail}
        </Text>
      </View>
      <IconButton icon="chevron-right" variant="plain" {...next} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.sm },
  texts: { flex: 1 },
});
