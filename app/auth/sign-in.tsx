import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AuthScreen, Button, SessionEndNotice, SignInForm } from '@/components';
import { useAppSelector } from '@/redux/hooks';
import { selectUnlockableUsers } from '@/redux/sessionSlice';

export default function SignInScreen() {
  const { t } = useTranslation();
  const hasUnlockableUsers = useAppSelector(selectUnlockableUsers).length > 0;

  return (
    <AuthScreen
      title={t('auth.signIn.title')}
      subtitle={t('auth.signIn.subtitle')}
      onBack={hasUnlockableUsers ? () => router.dismissTo('/auth/unlock') : undefined}
    >
      <SessionEndNotice />
      <SignInForm />
      <Button
        variant="text"
        label={t('auth.signIn.forgotPassword')}
        onPress={() => router.navigate('/auth/forgot-password')}
      />
    </AuthScreen>
  );
}
