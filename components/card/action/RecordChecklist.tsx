import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { InsideSheetContext } from '@/components/sheet/InsideSheetContext';
import { OptionSheet } from '@/components/sheet/OptionSheet';
import { Badge } from '@/components/ui/Badge';
import { Callout } from '@/components/ui/Callout';
import { CardHeader } from '@/components/ui/CardHeader';
import { Divider } from '@/components/ui/Divider';
import { spacing } from '@/constants/theme';
import type { RecordsEditor } from '@/hooks/useRecordsEditor';
import { toolAppearances } from '@/utils/actions/appearance';
import { describeGroup } from '@/utils/actions/groupDescription';
import { getRecordValue } from '@/utils/actions/recordValues';
import type { RecordGroup, RecordItem } from '@/utils/actions/types';

import { ChecklistRow } from './ChecklistRow';
import { HeadcountProgress } from './HeadcountProgress';
import { ValueChips } from './ValueChips';

interface RecordChecklistProps {
  group: RecordGroup;
  editor: RecordsEditor;
}

/** One record for several children, with a checkbox and a value for each. */
export function RecordChecklist({ group, editor }: RecordChecklistProps) {
  const { t } = useTranslation();
  const { tool } = group[0].arguments;
  const { title, subtitle, sharedValue, sharedTime, sharedError, isValueMissing } = describeGroup(
    group,
    editor.rooms,
    editor.timezone,
  );
  const [startedWithChips] = useState(isValueMissing);
  const [openItem, setOpenItem] = useState<RecordItem | null>(null);
  const openValue = openItem && getRecordValue(openItem, editor.rooms);
  const count = group.filter(editor.isItemSelected).length;

  // A sheet opens at its first row, whereas Chat shows a long card from its last.
  const isInsideSheet = use(InsideSheetContext);
  const groupControls = (
    <>
      {tool === 'record_headcount' && <HeadcountProgress group={group} editor={editor} />}
      {!editor.isFinal && startedWithChips && sharedValue && (
        <ValueChips
          value={sharedValue}
          disabled={editor.isLocked}
          onChoose={(option) => editor.chooseOption(group, option)}
        />
      )}
      {!editor.isFinal && sharedError ? <Callout tone="danger" text={sharedError} /> : null}
    </>
  );

  return (
    <>
      <CardHeader
        {...toolAppearances[tool]}
        title={title}
        subtitle={subtitle}
        trailing={<Badge label={t('actions.selectedCount', { count, total: group.length })} />}
      />
      {isInsideSheet && groupControls}
      <Divider />
      <View style={styles.rows}>
        {group.map((item) => (
          <ChecklistRow
            key={item.id}
            item={item}
            rooms={editor.rooms}
            timezone={editor.timezone}
            isSelected={editor.isItemSelected(item)}
            isLocked={editor.isLocked}
            showTime={!sharedTime}
            sharedError={sharedError}
            onSelectionChange={editor.setItemSelected}
            onValuePress={setOpenItem}
          />
        ))}
      </View>
      {!isInsideSheet && groupControls}
      {openItem && openValue && (
        <OptionSheet
          isOpen
          title={openValue.label}
          subtitle={openItem.subject?.name}
          options={openValue.options}
          selectedValue={openValue.selectedOption}
          onSelect={(option) => editor.chooseOption([openItem], option)}
          onClose={() => setOpenItem(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rows: { marginVertical: -spacing.xs },
});
