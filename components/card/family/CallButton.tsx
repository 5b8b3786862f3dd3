import * as Clipboard from 'expo-clipboard';
import * as Linking from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';

import { Sheet } from '@/components/sheet/Sheet';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

interface CallButtonProps {
  name: string;
  phone: string;
  variant?: 'tonal' | 'muted';
}

export function CallButton({ name, phone, variant = 'tonal' }: CallButtonProps) {
  const { t } = useTranslation();
  const [isNumberShown, setIsNumberShown] = useState(false);

  async function openDialler() {
    try {
      await Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`);
    } catch {
      setIsNumberShown(true);
    }
  }

  async function copyNumber() {
    await Clipboard.setStringAsync(phone);
    setIsNumberShown(false);
    Toast.show({ type: 'success', text1: t('families.call.copied') });
  }

  return (
    <>
      <Button
        label={t('families.call.label')}
        accessibilityLabel={t('families.call.labelWithName', { name })}
        icon="phone"
        variant={variant}
        size="compact"
        onPress={() => void openDialler()}
      />
      <Sheet
        isOpen={isNumberShown}
        onClose={() => setIsNumberShown(false)}
        title={name}
        subtitle={t('families.call.unavailable')}
      >
        <Text variant="title" align="center" tabular selectable>
          {phone}
        </Text>
        <Button
          label={t('families.call.copy')}
          icon="content-copy"
          variant="tonal"
          onPress={() => void copyNumber()}
        />
      </Sheet>
    </>
  );
}
