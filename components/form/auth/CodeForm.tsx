import { router } from 'expo-router';
import { FormikProvider, useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { FormSubmit } from '@/components/form/FormSubmit';
import { Button } from '@/components/ui/Button';
import { useCodeVerification } from '@/hooks/useCodeVerification';
import type { LoginChallenge } from '@/redux/challengeSlice';

import { CODE_LENGTH, CodeField } from './CodeField';
import { CodeNotice } from './CodeNotice';

interface CodeFormProps {
  challenge: LoginChallenge;
}

export function CodeForm({ challenge }: CodeFormProps) {
  const { t } = useTranslation();
  const verification = useCodeVerification(challenge);
  const { resendCooldown } = verification;
  const form = useFormik({
    initialValues: { code: '' },
    validationSchema: object({
      code: string().required(t('auth.code.required')).length(CODE_LENGTH, t('auth.code.required')),
    }),
    onSubmit: ({ code }) => verification.verifyCode(code),
  });

  function handleResend() {
    form.resetForm();
    verification.resendCode();
  }

  if (verification.isClosed) {
    return (
      <>
        <CodeNotice verification={verification} />
        <Button label={t('auth.backToSignIn')} onPress={() => router.dismissTo('/auth/sign-in')} />
      </>
    );
  }

  return (
    <FormikProvider value={form}>
      <CodeField
        name="code"
        isRejected={Boolean(verification.attemptsRemaining)}
        onComplete={form.submitForm}
      />
      <CodeNotice verification={verification} />
      <FormSubmit label={t('auth.code.verify')} loading={verification.isVerifying} />
      {challenge.method === 'sms' && (
        <Button
          variant="text"
          label={
            resendCooldown.isRunning
              ? t('auth.code.resendIn', { time: resendCooldown.remainingTime })
              : t('auth.code.resend')
          }
          disabled={resendCooldown.isRunning}
          loading={verification.isResending}
          onPress={handleResend}
        />
      )}
    </FormikProvider>
  );
}
