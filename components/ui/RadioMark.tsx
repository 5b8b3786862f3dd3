import { Icon } from './Icon';

interface RadioMarkProps {
  checked: boolean;
}

export function RadioMark({ checked }: RadioMarkProps) {
  return (
    <Icon
      name={checked ? 'radiobox-marked' : 'radiobox-blank'}
      size={26}
      color={checked ? 'primary' : 'controlBorder'}
    />
  );
}
