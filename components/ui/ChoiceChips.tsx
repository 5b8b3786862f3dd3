import { View } from 'react-native';

import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChoiceChipsProps<Value> {
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  accessibilityLabel: string;
  disabled?: boolean;
}

export function ChoiceChips<Value extends string | number>({
  options,
  value,
  onChange,
  accessibilityLabel,
  disabled,
}: ChoiceChipsProps<Value>) {
  return (
    <View role="radiogroup" aria-label={accessibilityLabel}>
      <ChipRow wrap>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            selected={option.value === value}
            disabled={disabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
