import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();

  function handleConfirm() {
    sheetProps.onClose();
    onConfirm();
  }

  return (
    <Sheet {...sheetProps}>
      <Text color="textMuted">{message}</Text>
      <Button
        label={confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        onPress={handleConfirm}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="outline"
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
