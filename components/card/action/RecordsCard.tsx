import { Fragment, use } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordEditorSheet } from '@/components/sheet/action/RecordEditorSheet';
import { InsideSheetContext } from '@/components/sheet/InsideSheetContext';
import { Divider } from '@/components/ui/Divider';
import { useActionController } from '@/hooks/useActionController';
import { useRecordsEditor } from '@/hooks/useRecordsEditor';
import { getRecordsContent, groupRecordItems } from '@/utils/actions/recordGroups';
import { summariseRecords } from '@/utils/actions/recordText';
import type { Action } from '@/utils/actions/types';

import { ActionFrame } from './ActionFrame';
import { FlaggedItemsNotice } from './FlaggedItemsNotice';
import { RecordChecklist } from './RecordChecklist';
import { SingleRecord } from './SingleRecord';

interface RecordsCardProps {
  action: Action;
  onDone?: (action: Action) => void;
  onCancel?: () => void;
  onUndo?: () => void;
}

/** From this many items, a card can be taller than a small phone. */
const LONG_CARD_ITEM_COUNT = 3;

export function RecordsCard({ action, onDone, onCancel, onUndo }: RecordsCardProps) {
  const { t } = useTranslation();
  const controller = useActionController(action, onDone);
  const { items } = getRecordsContent(controller.action);
  const editor = useRecordsEditor(controller, items);

  const groups = groupRecordItems(items);
  const editableGroups = groups.filter(([item]) => item.arguments.tool !== 'void_record');
  const selectedItems = items.filter(editor.isItemSelected);
  const count = selectedItems.length;
  const hasSeveralItems = items.length > 1;
  const isInsideSheet = use(InsideSheetContext);
  const isLong = items.length >= LONG_CARD_ITEM_COUNT || (isInsideSheet && groups.length > 1);

  return (
    <ActionFrame
      controller={controller}
      summary={summariseRecords(items, editor.timezone)}
      isValid={count > 0 && selectedItems.every((item) => item.fieldErrors.length === 0)}
      confirmLabel={hasSeveralItems && count > 0 ? t('actions.confirmCount', { count }) : undefined}
      onConfirm={() =>
        controller.confirmAction({ selectedItemIds: selectedItems.map(({ id }) => id) })
      }
      onEdit={editableGroups.length > 0 ? () => editor.openEditor(editableGroups) : undefined}
      notice={isLong && <FlaggedItemsNotice items={selectedItems} />}
      onCancel={onCancel}
      onUndo={onUndo}
    >
      {groups.map((group, index) => {
        const [item] = group;
        const isChecklist = group.length > 1 || item.arguments.tool === 'record_headcount';
        return (
          <Fragment key={item.id}>
            {index > 0 && <Divider />}
            {isChecklist ? (
              <RecordChecklist group={group} editor={editor} />
            ) : (
              <SingleRecord
                item={item}
                editor={editor}
                hasCheckbox={hasSeveralItems || !item.isSelected}
              />
            )}
          </Fragment>
        );
      })}

      {editor.target && (
        <RecordEditorSheet {...editor.target} editor={editor} controller={controller} />
      )}
    </ActionFrame>
  );
}
