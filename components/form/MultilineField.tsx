import { TextField, type TextFieldProps } from './TextField';

export function MultilineField(props: TextFieldProps) {
  return <TextField multiline {...props} />;
}
