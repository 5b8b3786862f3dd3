import { use } from 'react';
import { StyleSheet, View } from 'react-native';

import { InsideSheetContext } from '@/components/sheet/InsideSheetContext';
import { CardHeader } from '@/components/ui/CardHeader';
import { CheckboxMark } from '@/components/ui/CheckboxMark';
import { NoteList } from '@/components/ui/NoteList';
import { Touchable } from '@/components/ui/Touchable';
import { sizes } from '@/constants/theme';
import type { RecordsEditor } from '@/hooks/useRecordsEditor';
import { toolAppearances } from '@/utils/actions/appearance';
import { getToolTitle } from '@/utils/actions/recordText';
import type { RecordItem } from '@/utils/actions/types';
import { joinDetails } from '@/utils/format';

import { RecordDetails } from './RecordDetails';
import { RecordErrors } from './RecordErrors';

interface SingleRecordProps {
  item: RecordItem;
  editor: RecordsEditor;
  hasCheckbox: boolean;
}

export function SingleRecord({ item, editor, hasCheckbox }: SingleRecordProps) {
  const { tool } = item.arguments;
  const isSelected = editor.isItemSelected(item);
  // A sheet's Confirm is always in view, so its notes come first, where they are too.
  const isInsideSheet = use(InsideSheetContext);
  const notes = <NoteList notes={item.notes} />;
  const header = (
    <CardHeader
      {...toolAppearances[tool]}
      title={getToolTitle(tool)}
      subtitle={joinDetails([item.subject?.name, item.subject?.roomName, item.skipReason?.label])}
    />
  );

  return (
    <>
      {hasCheckbox ? (
        <Touchable
          role="checkbox"
          aria-checked={isSelected}
          disabled={editor.isLocked}
          onPress={() => editor.setItemSelected(item.id, !isSelected)}
          style={styles.checkbox}
        >
          <View style={styles.header}>{header}</View>
          <CheckboxMark checked={isSelected} />
        </Touchable>
      ) : (
        header
      )}
      {isSelected && (
        <>
          {isInsideSheet && notes}
          <RecordDetails item={item} editor={editor} />
          {!editor.isFinal && <RecordErrors item={item} editor={editor} />}
          {!isInsideSheet && notes}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  checkbox: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.touchTarget },
  header: { flex: 1 },
});
