import { DetailRow } from '@/components/ui/DetailRow';
import { hasRuleError } from '@/utils/actions/recordGroups';
import type { ArgumentChanges } from '@/utils/actions/types';

import type { RecordItemProps } from './types';

interface EditableRowProps extends RecordItemProps {
  field: keyof ArgumentChanges;
  label: string;
  value: string;
}

export function EditableRow({ item, editor, field, label, value }: EditableRowProps) {
  return (
    <DetailRow
      label={label}
      value={value}
      invalid={hasRuleError(item, field)}
      onPress={editor.isLocked ? undefined : () => editor.openEditor([[item]])}
    />
  );
}
