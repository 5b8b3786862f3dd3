import { Redirect, router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AuthenticatorSetup, AuthScreen, Button } from '@/components';
import { selectChallenge } from '@/redux/challengeSlice';
import { useAppSelector } from '@/redux/hooks';

export default function EnrolScreen() {
  const { t } = useTranslation();
  const enrolment = useAppSelector(selectChallenge)?.enrolment;

  if (!enrolment) return <Redirect href="/auth/sign-in" />;

  return (
    <AuthScreen
      icon="shield-key-outline"
      title={t('auth.enrol.title')}
      subtitle={t('auth.enrol.subtitle')}
      onBack={router.back}
    >
      <AuthenticatorSetup enrolment={enrolment} />
      <Button label={t('auth.enrol.next')} onPress={() => router.navigate('/auth/code')} />
    </AuthScreen>
  );
}
