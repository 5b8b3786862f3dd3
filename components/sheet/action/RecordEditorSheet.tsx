import { FormikProvider, useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RecordFields } from '@/components/form/action/RecordFields';
import { Sheet } from '@/components/sheet/Sheet';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { spacing } from '@/constants/theme';
import type { ActionController } from '@/hooks/useActionController';
import type { EditorTarget, RecordsEditor } from '@/hooks/useRecordsEditor';
import { applyFormValues, getGroupFormValues, recordFormSchema } from '@/utils/actions/recordForm';
import { OTHER_OPTION } from '@/utils/actions/recordValues';

interface RecordEditorSheetProps extends EditorTarget {
  editor: RecordsEditor;
  controller: ActionController;
}

export function RecordEditorSheet({
  groups,
  asksForCollectorName,
  editor,
  controller,
}: RecordEditorSheetProps) {
  const { t } = useTranslation();
  const { rooms, timezone, closeEditor } = editor;
  const formik = useFormik({
    initialValues: {
      groups: groups.map((group) => ({
        ...getGroupFormValues(group, rooms, timezone),
        ...(asksForCollectorName && { option: OTHER_OPTION }),
      })),
    },
    validationSchema: recordFormSchema,
    onSubmit: (values) => {
      const changedItems = groups.flatMap((group, index) => {
        const groupValues = values.groups[index];
        return groupValues ? applyFormValues(group, groupValues, rooms, timezone) : [];
      });
      editor.updateItems(changedItems);
    },
  });

  const footer = (
    <>
      {formik.submitCount > 0 && controller.errorMessage ? (
        <Callout tone="danger" title={t('actions.notChanged')} text={controller.errorMessage} />
      ) : null}
      <View style={styles.buttons}>
        <Button label={t('common.back')} variant="outline" onPress={closeEditor} />
        <Button
          label={t('actions.editor.submit')}
          loading={controller.isBusy}
          onPress={formik.handleSubmit}
          style={styles.submit}
        />
      </View>
    </>
  );

  return (
    <Sheet
      isOpen
      title={t('actions.editor.title')}
      subtitle={t('actions.editor.subtitle')}
      footer={footer}
      isDismissible={!formik.dirty}
      onClose={closeEditor}
    >
      <FormikProvider value={formik}>
        {groups.map((group, index) => (
          <RecordFields
            key={group[0].id}
            name={`groups.${index}`}
            group={group}
            rooms={rooms}
            timezone={timezone}
          />
        ))}
      </FormikProvider>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  submit: { flexGrow: 1 },
});
