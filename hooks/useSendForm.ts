import { type FormikValues, useFormik } from 'formik';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { AnyObjectSchema } from 'yup';

import type { Schema } from '@/utils/api/types';
import { getSendContent, type SendInput } from '@/utils/sends/content';

import type { ActionController } from './useActionController';
import { useFormDraft } from './useFormDraft';

type Note = Schema<'Note'>;

export interface SendFormOptions<Values> {
  initialValues: Values;
  validationSchema: AnyObjectSchema;
  buildInput: (values: Values) => SendInput;
}

interface Submission<Values> {
  values: Values;
  /** The notes that were on screen when the user pressed Confirm. */
  seenNotes: Note[];
}

function findNewWarnings(notes: Note[], seenNotes: Note[]): Note[] {
  return notes.filter(
    ({ tone, title, text }) =>
      tone !== 'info' && !seenNotes.some((seen) => seen.title === title && seen.text === text),
  );
}

/** Confirm updates the action, then confirms it unless the server adds an error or a warning. */
export function useSendForm<Values extends FormikValues>(
  controller: ActionController,
  { buildInput, ...config }: SendFormOptions<Values>,
) {
  const [submission, setSubmission] = useState<Submission<Values> | null>(null);
  const { notes } = controller.action.content;

  const formik = useFormik<Values>({
    ...config,
    onSubmit: async (values, { setFieldError }) => {
      const updated = await controller.updateAction(buildInput(values));
      if (!updated) return;
      const content = getSendContent(updated);
      setSubmission({ values, seenNotes: notes });
      content.fieldErrors.forEach(({ field, message }) => setFieldError(field, message));
      if (content.fieldErrors.length === 0 && findNewWarnings(content.notes, notes).length === 0)
        controller.confirmAction({ version: updated.version });
    },
  });

  useFormDraft(controller, formik);

  function confirmForm() {
    Keyboard.dismiss();
    if (controller.status === 'failed') controller.confirmAction();
    else void formik.submitForm();
  }

  const isUpToDate = submission !== null && submission.values === formik.values;
  const needsReview = isUpToDate && controller.status === 'proposed';

  return {
    formik,
    confirmForm,
    /** True when the action on the server holds the form's current values. */
    isUpToDate,
    newWarnings: needsReview ? findNewWarnings(notes, submission.seenNotes) : [],
  };
}
