import { FormikProvider, useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { FormSubmit } from '@/components/form/FormSubmit';
import { TextField } from '@/components/form/TextField';
import { Callout } from '@/components/ui/Callout';
import { getErrorMessage } from '@/utils/api/errors';

interface PasswordResetFormProps {
  error: Error | null;
  isPending: boolean;
  onSubmit: (email: string) => void;
}

export function PasswordResetForm({ error, isPending, onSubmit }: PasswordResetFormProps) {
  const { t } = useTranslation();
  const invalidMessage = t('auth.reset.emailInvalid');
  const form = useFormik({
    initialValues: { email: '' },
    validationSchema: object({
      email: string().trim().required(invalidMessage).email(invalidMessage),
    }),
    onSubmit: ({ email }) => onSubmit(email.trim()),
  });

  return (
    <FormikProvider value={form}>
      <TextField
        name="email"
        label={t('auth.reset.email')}
        icon="email-outline"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        keyboardType="email-address"
        maxLength={254}
        returnKeyType="send"
        onSubmitEditing={form.submitForm}
      />
      {error && <Callout tone="danger" text={getErrorMessage(error)} />}
      <FormSubmit label={t('auth.reset.submit')} loading={isPending} />
    </FormikProvider>
  );
}
