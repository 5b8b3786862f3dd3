import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { Badge } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useIsSharedDevice } from '@/hooks/useIsSharedDevice';
import { useAppDispatch } from '@/redux/hooks';
import { sharedDeviceChanged } from '@/redux/sessionSlice';
import { disableSharedDevice } from '@/utils/session';

export function SharedDeviceRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isSharedDevice = useIsSharedDevice();
  const [isConfirming, setIsConfirming] = useState(false);
  const change = isSharedDevice ? 'disable' : 'enable';

  function toggleSharedDevice() {
    if (isSharedDevice) void dispatch(disableSharedDevice());
    else dispatch(sharedDeviceChanged(true));
  }

  return (
    <>
      <ListRow
        title={t('sharedDevice.title')}
        subtitle={t('sharedDevice.description')}
        leading={<IconTile icon="account-switch-outline" tone="sleep" />}
        trailing={
          <Badge
            label={t(isSharedDevice ? 'sharedDevice.on' : 'sharedDevice.off')}
            tone={isSharedDevice ? 'primary' : 'neutral'}
          />
        }
        showChevron
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t(`sharedDevice.${change}.title`)}
        message={t(`sharedDevice.${change}.message`)}
        confirmLabel={t(`sharedDevice.${change}.confirm`)}
        destructive={isSharedDevice}
        onConfirm={toggleSharedDevice}
      />
    </>
  );
}
