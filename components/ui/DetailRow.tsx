import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface DetailRowProps {
  label: string;
  value: string;
  invalid?: boolean;
  onPress?: () => void;
}

export function DetailRow({ label, value, invalid, onPress }: DetailRowProps) {
  const content = (
    <>
      <Text color="textMuted">{label}</Text>
      <Text
        weight="semibold"
        color={invalid ? 'danger' : 'text'}
        align="right"
        style={styles.value}
      >
        {value}
      </Text>
    </>
  );

  if (onPress) {
    return (
      <Touchable
        aria-label={`${label}, ${value}`}
        onPress={onPress}
        style={[styles.row, styles.pressable]}
      >
        {content}
      </Touchable>
    );
  }
  return (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'center', columnGap: spacing.lg },
  // The negative margin extends the touch target into the card's gap without moving the text.
  pressable: {
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
  },
  value: { flexGrow: 1, flexShrink: 1 },
});
