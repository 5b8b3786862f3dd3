import { FormikProvider, type FormikValues } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ActionButtons } from '@/components/card/action/ActionButtons';
import { ActionNotice } from '@/components/card/action/ActionNotice';
import { SendDetails } from '@/components/card/send/SendDetails';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { NoteList } from '@/components/ui/NoteList';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { ActionController } from '@/hooks/useActionController';
import { useIsUploadingScreenshot } from '@/hooks/useScreenshotUpload';
import { useSendForm, type SendFormOptions } from '@/hooks/useSendForm';
import { isFinalStatus } from '@/utils/actions/status';
import { navigateBack } from '@/utils/navigateBack';
import { getFailureTitle, getSendContent } from '@/utils/sends/content';

import { DiscardGuard } from './DiscardGuard';

export interface SendFormContext {
  controller: ActionController;
  /** True when this screen proposed the action, so that no card in Chat holds it. */
  isNew: boolean;
}

interface SendFormProps<Values> extends SendFormContext, SendFormOptions<Values> {
  children: ReactNode;
}

export function SendForm<Values extends FormikValues>({
  controller,
  isNew,
  children,
  ...options
}: SendFormProps<Values>) {
  const { t } = useTranslation();
  const isUploading = useIsUploadingScreenshot();
  const { action, status } = controller;
  const content = getSendContent(action);
  const { formik, isUpToDate, newWarnings, confirmForm } = useSendForm(controller, options);

  const footer = (
    <>
      {formik.submitCount > 0 && !formik.isValid && (
        <Callout tone="danger" text={t('sends.checkFields')} />
      )}
      {newWarnings.length > 0 && (
        <>
          <ScrollView style={styles.warnings} contentContainerStyle={styles.warningList}>
            <NoteList notes={newWarnings} />
          </ScrollView>
          <Text variant="caption" color="textMuted">
            {t('sends.confirmAgain')}
          </Text>
        </>
      )}
      {(status === 'expired' || status === 'cancelled') && (
        <Callout tone="warning" text={t(`actions.${status}`)} />
      )}
      <ActionNotice controller={controller} failureTitle={getFailureTitle(content)} />
      <ActionButtons
        controller={controller}
        isValid={!isFinalStatus(status) && !isUploading}
        onConfirm={confirmForm}
        onCancel={navigateBack}
      />
    </>
  );

  return (
    <Screen
      title={t(`sends.${content.kind}.title`)}
      subtitle={t('sends.subtitle')}
      footer={footer}
      keyboardAware
      testID="send-form"
    >
      {/* The text is frozen after the first attempt, so a failed send is read-only. */}
      {status === 'failed' ? (
        <Card>
          <SendDetails action={action} />
        </Card>
      ) : (
        <FormikProvider value={formik}>{children}</FormikProvider>
      )}
      <NoteList notes={content.notes.filter((note) => !newWarnings.includes(note))} />
      <DiscardGuard
        controller={controller}
        cancelsAction={isNew}
        hasUnsavedText={formik.dirty && (isNew || !isUpToDate)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // At large text sizes the warnings would otherwise push the buttons off the screen.
  warnings: { maxHeight: 180 },
  warningList: { gap: spacing.sm },
});
