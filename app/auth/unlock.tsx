import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AuthScreen, Button, LockedUserList, SessionEndNotice } from '@/components';

function openSignIn() {
  router.navigate('/auth/sign-in');
}

export default function UnlockScreen() {
  const { t } = useTranslation();

  return (
    <AuthScreen title={t('sharedDevice.unlockTitle')} subtitle={t('sharedDevice.unlockSubtitle')}>
      <SessionEndNotice />
      <LockedUserList onForgotPin={openSignIn} />
      <Button
        variant="tonal"
        icon="account-plus-outline"
        label={t('sharedDevice.addUser')}
        onPress={openSignIn}
      />
    </AuthScreen>
  );
}
