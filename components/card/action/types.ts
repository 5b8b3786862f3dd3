import type { RecordsEditor } from '@/hooks/useRecordsEditor';
import type { RecordItem } from '@/utils/actions/types';

export interface RecordItemProps {
  item: RecordItem;
  editor: RecordsEditor;
}
