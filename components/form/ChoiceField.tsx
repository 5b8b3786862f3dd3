import { useField } from 'formik';

import { ChoiceChips, type Choice } from '@/components/ui/ChoiceChips';

import { FieldFrame } from './FieldFrame';

interface ChoiceFieldProps<Value> {
  name: string;
  label: string;
  options: readonly Choice<Value>[];
}

export function ChoiceField<Value extends string | number>({
  name,
  label,
  options,
}: ChoiceFieldProps<Value>) {
  const [{ value }, { touched, error }, { setValue }] = useField<Value | null>(name);

  return (
    <FieldFrame label={label} error={touched ? error : undefined}>
      <ChoiceChips
        accessibilityLabel={label}
        options={options}
        value={value}
        onChange={(nextValue) => void setValue(nextValue)}
      />
    </FieldFrame>
  );
}
