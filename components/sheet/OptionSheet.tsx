import type { Choice } from '@/components/ui/ChoiceChips';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import type { Tone } from '@/constants/theme';

import { Sheet } from './Sheet';

export interface SheetOption<Value> extends Choice<Value> {
  description?: string;
  icon?: IconName;
  tone?: Tone;
}

interface OptionSheetProps<Value> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  options: readonly SheetOption<Value>[];
  /** When given, the options are radio buttons. */
  selectedValue?: Value | null;
  onSelect: (value: Value) => void;
}

export function OptionSheet<Value extends string | number | null>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  const isRadioGroup = selectedValue !== undefined;

  function selectOption(value: Value) {
    sheetProps.onClose();
    onSelect(value);
  }

  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {options.map(({ value, label, description, icon, tone }) => (
          <ListRow
            key={String(value)}
            title={label}
            subtitle={description}
            leading={icon && <IconTile icon={icon} tone={tone} />}
            role={isRadioGroup ? 'radio' : 'button'}
            checked={isRadioGroup ? value === selectedValue : undefined}
            onPress={() => selectOption(value)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
