import { useState } from 'react';

import { getRecordValue } from '@/utils/actions/recordValues';

import { EditableRow } from './EditableRow';
import type { RecordItemProps } from './types';
import { ValueChips } from './ValueChips';

/** A stated value is a row. A missing one is chips, which stay so that a slip takes one tap to fix. */
export function ValuePicker({ item, editor }: RecordItemProps) {
  const value = getRecordValue(item, editor.rooms);
  const [startedAsChips] = useState(
    value?.text === null || item.arguments.tool === 'update_record',
  );

  if (!value) return null;

  if (!editor.isFinal && (startedAsChips || value.text === null)) {
    return (
      <ValueChips
        value={value}
        disabled={editor.isLocked}
        onChoose={(option) => editor.chooseOption([item], option)}
      />
    );
  }
  return value.text ? (
    <EditableRow
      field={value.field}
      label={value.label}
      value={value.text}
      item={item}
      editor={editor}
    />
  ) : null;
}
