import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AuthScreen, Button, Callout, PasswordResetForm } from '@/components';
import { usePasswordReset } from '@/hooks/usePasswordReset';

function returnToSignIn() {
  router.dismissTo('/auth/sign-in');
}

export default function ForgotPasswordScreen() {
  const { t } = useTranslation();
  const reset = usePasswordReset();

  if (reset.isSuccess) {
    return (
      <AuthScreen
        icon="email-check-outline"
        title={t('auth.reset.sentTitle')}
        subtitle={t('auth.reset.sentSubtitle', { email: reset.variables })}
        onBack={returnToSignIn}
      >
        <Callout text={t('auth.reset.sentHint')} />
        <Button label={t('auth.backToSignIn')} onPress={returnToSignIn} />
      </AuthScreen>
    );
  }

  return (
    <AuthScreen
      icon="lock-reset"
      title={t('auth.reset.title')}
      subtitle={t('auth.reset.subtitle')}
      onBack={returnToSignIn}
    >
      <PasswordResetForm error={reset.error} isPending={reset.isPending} onSubmit={reset.mutate} />
    </AuthScreen>
  );
}
