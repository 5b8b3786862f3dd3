import { useTranslation } from 'react-i18next';

import { formatItemTime } from '@/utils/actions/recordText';

import { EditableRow } from './EditableRow';
import type { RecordItemProps } from './types';

export function TimeRow({ item, editor }: RecordItemProps) {
  const { t } = useTranslation();

  return (
    <EditableRow
      field="time"
      label={t('actions.fields.time')}
      value={formatItemTime(item, editor.timezone)}
      item={item}
      editor={editor}
    />
  );
}
