import { StyleSheet, View } from 'react-native';

import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { OTHER_OPTION, type RecordValue } from '@/utils/actions/recordValues';

interface ValueChipsProps {
  value: RecordValue;
  disabled: boolean;
  onChoose: (optionValue: string) => void;
}

export function ValueChips({ value, disabled, onChoose }: ValueChipsProps) {
  const { label, text, selectedOption } = value;
  const typedText = selectedOption === OTHER_OPTION ? text : null;
  const options = value.options.map((option) =>
    option.value === OTHER_OPTION && typedText ? { ...option, label: typedText } : option,
  );

  return (
    <View style={styles.container}>
      <Text color="textMuted">{label}</Text>
      <ChoiceChips
        accessibilityLabel={label}
        options={options}
        value={selectedOption}
        disabled={disabled}
        onChange={onChoose}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
