import { FormikProvider, useFormik } from 'formik';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { object, string } from 'yup';

import { FormSubmit } from '@/components/form/FormSubmit';
import { PasswordField } from '@/components/form/PasswordField';
import { TextField } from '@/components/form/TextField';
import { Callout } from '@/components/ui/Callout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLogin } from '@/hooks/useLogin';
import { getErrorMessage } from '@/utils/api/errors';
import type { Schema } from '@/utils/api/types';

const initialValues: Schema<'LoginInput'> = { loginKind: 'staff', username: '', password: '' };

export function SignInForm() {
  const { t } = useTranslation();
  const passwordInput = useRef<TextInput>(null);
  const login = useLogin();
  useAnnouncement(login.error?.message);
  const form = useFormik({
    initialValues,
    // The password field loses focus after it is cleared, which must not show as an error.
    validateOnBlur: false,
    validationSchema: object({
      username: string().trim().required(t('auth.signIn.usernameRequired')),
      password: string().required(t('auth.signIn.passwordRequired')),
    }),
    onSubmit: (values, { resetForm, setSubmitting }) =>
      login.mutate(values, {
        // This screen stays in the stack, where the next person could reveal the password.
        onSuccess: () => resetForm({ values: { ...values, password: '' } }),
        onError: () => setSubmitting(false),
      }),
  });

  return (
    <FormikProvider value={form}>
      <SegmentedControl
        accessibilityLabel={t('auth.signIn.loginKind')}
        options={[
          { value: 'staff', label: t('auth.signIn.staff') },
          { value: 'portal', label: t('auth.signIn.portal') },
        ]}
        value={form.values.loginKind}
        onChange={(loginKind) => void form.setFieldValue('loginKind', loginKind)}
      />
      <TextField
        name="username"
        label={t('auth.signIn.username')}
        icon="account-outline"
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        keyboardType="email-address"
        maxLength={254}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <PasswordField
        ref={passwordInput}
        name="password"
        label={t('auth.signIn.password')}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
      />
      {login.error && <Callout tone="danger" text={getErrorMessage(login.error)} />}
      <FormSubmit label={t('auth.continue')} style={styles.submit} />
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  submit: { marginTop: spacing.sm },
});
