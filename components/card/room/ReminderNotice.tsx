import * as Linking from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';

export function ReminderNotice() {
  const { t } = useTranslation();
  const { permission, requestPermission } = useNotificationPermission();

  if (permission === undefined || permission === 'granted') return null;

  const action =
    permission === 'denied'
      ? { label: t('room.reminder.openSettings'), onPress: () => void Linking.openSettings() }
      : { label: t('room.reminder.turnOn'), onPress: () => void requestPermission() };

  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon="bell-off-outline" tone="warning" />}
        title={t('room.reminder.offTitle')}
        subtitle={t('room.reminder.offText')}
        action={<Button variant="outline" size="compact" {...action} />}
      />
    </ListGroup>
  );
}
