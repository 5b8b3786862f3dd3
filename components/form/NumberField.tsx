import { Text } from '@/components/ui/Text';

import { TextField, type TextFieldProps } from './TextField';

interface NumberFieldProps extends TextFieldProps {
  unit?: string;
}

/** Keeps its value as the typed string; the form's schema checks the format. */
export function NumberField({ unit, ...props }: NumberFieldProps) {
  return (
    <TextField
      inputMode="numeric"
      selectTextOnFocus
      trailing={unit ? <Text color="textMuted">{unit}</Text> : null}
      {...props}
    />
  );
}
