import { Redirect, router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AuthScreen, CodeForm } from '@/components';
import { selectChallenge } from '@/redux/challengeSlice';
import { useAppSelector } from '@/redux/hooks';

export default function CodeScreen() {
  const { t } = useTranslation();
  const challenge = useAppSelector(selectChallenge);

  if (!challenge) return <Redirect href="/auth/sign-in" />;

  return (
    <AuthScreen
      icon="shield-check-outline"
      title={t('auth.code.title')}
      subtitle={t(`auth.code.${challenge.method}`, { suffix: challenge.mobileSuffix })}
      onBack={router.back}
    >
      <CodeForm challenge={challenge} />
    </AuthScreen>
  );
}
