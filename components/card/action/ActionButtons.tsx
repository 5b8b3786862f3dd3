import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { ActionController } from '@/hooks/useActionController';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useIsSharedDevice } from '@/hooks/useIsSharedDevice';

export interface ActionButtonsProps {
  controller: ActionController;
  isValid: boolean;
  confirmLabel?: string;
  onEdit?: () => void;
  /** Replaces `controller.confirmAction`. */
  onConfirm?: () => void;
  /** Replaces `controller.cancelAction`, and stays enabled offline. */
  onCancel?: () => void;
}

export function ActionButtons({
  controller,
  isValid,
  confirmLabel,
  onEdit,
  onConfirm,
  onCancel,
}: ActionButtonsProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isSharedDevice = useIsSharedDevice();
  const { action, status, isBusy } = controller;
  const isSaving = status === 'saving';

  function getConfirmLabel() {
    if (isSaving) return t('actions.saving');
    return status === 'failed' ? t('common.retry') : (confirmLabel ?? t('common.confirm'));
  }

  return (
    <>
      {isSharedDevice && (
        <View style={styles.author}>
          <Avatar name={action.userName} size={28} />
          <Text variant="caption" color="textMuted" style={styles.authorName}>
            {t('actions.confirmingAs', { name: action.userName })}
          </Text>
        </View>
      )}
      <View style={styles.buttons}>
        <Button
          label={t('common.cancel')}
          variant="muted"
          disabled={isSaving || (!isOnline && !onCancel)}
          onPress={onCancel ?? controller.cancelAction}
        />
        {onEdit && action.state === 'proposed' && (
          <Button label={t('common.edit')} variant="outline" disabled={isSaving} onPress={onEdit} />
        )}
        <Button
          label={getConfirmLabel()}
          loading={isSaving}
          disabled={!isSaving && (!isValid || !isOnline || isBusy)}
          onPress={onConfirm ?? controller.confirmAction}
          style={styles.confirm}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  author: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  authorName: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  confirm: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
