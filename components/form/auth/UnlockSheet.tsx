import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/sheet/Sheet';
import { Button } from '@/components/ui/Button';
import { useAppDispatch } from '@/redux/hooks';
import type { User } from '@/utils/api/types';
import { unlockSession } from '@/utils/session';

import { PinPad } from './PinPad';

interface UnlockSheetProps {
  user: User;
  onClose: () => void;
  onForgotPin: () => void;
}

export function UnlockSheet({ user, onClose, onForgotPin }: UnlockSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [error, setError] = useState<string>();

  async function handlePin(pin: string) {
    const result = await dispatch(unlockSession(user.id, pin));
    if (!result.isAccepted)
      setError(t('sharedDevice.wrongPin', { count: result.attemptsRemaining }));
  }

  return (
    <Sheet isOpen onClose={onClose} title={user.displayName} subtitle={t('sharedDevice.enterPin')}>
      <PinPad error={error} onComplete={handlePin} />
      <Button variant="text" label={t('sharedDevice.forgotPin')} onPress={onForgotPin} />
    </Sheet>
  );
}
