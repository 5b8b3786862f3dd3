import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useSignOut } from '@/hooks/useSignOut';
import { useAppDispatch } from '@/redux/hooks';
import type { User } from '@/utils/api/types';
import { getFirstName } from '@/utils/format';
import { choosePin, getLockTimeoutMinutes } from '@/utils/session';

import { AuthScreen } from './AuthScreen';
import { PinPad } from './PinPad';

interface PinSetupProps {
  user: User;
}

export function PinSetup({ user }: PinSetupProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const signOut = useSignOut();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);
  const step = firstPin === null ? 'choose' : 'repeat';

  async function handlePin(pin: string) {
    if (pin === firstPin) return dispatch(choosePin(user.id, pin));
    setHasMismatch(step === 'repeat');
    setFirstPin(step === 'choose' ? pin : null);
  }

  return (
    <AuthScreen
      icon="dialpad"
      title={t(`sharedDevice.${step}.title`, { name: getFirstName(user.displayName) })}
      subtitle={t('sharedDevice.pinPurpose', { minutes: getLockTimeoutMinutes(user) })}
    >
      <PinPad
        error={hasMismatch ? t('sharedDevice.pinMismatch') : undefined}
        onComplete={handlePin}
      />
      <Button variant="muted" label={t('sharedDevice.signOut')} onPress={signOut} />
    </AuthScreen>
  );
}
