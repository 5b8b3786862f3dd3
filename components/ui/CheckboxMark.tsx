import { Icon } from './Icon';

interface CheckboxMarkProps {
  checked: boolean;
}

export function CheckboxMark({ checked }: CheckboxMarkProps) {
  return (
    <Icon
      name={checked ? 'check-circle' : 'circle-outline'}
      size={26}
      color={checked ? 'primary' : 'controlBorder'}
    />
  );
}
