import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import type { ActionController } from '@/hooks/useActionController';
import { isFinalStatus } from '@/utils/actions/status';

interface DiscardGuardProps {
  controller: ActionController;
  hasUnsavedText: boolean;
  /** Whether leaving the screen also cancels the action. */
  cancelsAction: boolean;
}

/** Asks before Cancel, the back button or the back gesture discards typed text. */
export function DiscardGuard({ controller, hasUnsavedText, cancelsAction }: DiscardGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedNavigation, setBlockedNavigation] = useState<NavigationAction | null>(null);
  const { status } = controller;

  function leaveScreen(navigationAction: NavigationAction) {
    if (cancelsAction && !isFinalStatus(status)) controller.cancelAction();
    navigation.dispatch(navigationAction);
  }

  usePreventRemove(status !== 'done' && (hasUnsavedText || cancelsAction), ({ data }) => {
    // Leaving now would hide whether the send succeeded.
    if (status === 'saving') return;
    if (hasUnsavedText) setBlockedNavigation(data.action);
    else leaveScreen(data.action);
  });

  if (!blockedNavigation) return null;
  return (
    <ConfirmSheet
      isOpen
      destructive
      title={t('sends.discard.title')}
      message={t(status === 'failed' ? 'sends.discard.failedMessage' : 'sends.discard.message')}
      confirmLabel={t('sends.discard.confirm')}
      cancelLabel={t('sends.discard.cancel')}
      onConfirm={() => leaveScreen(blockedNavigation)}
      onClose={() => setBlockedNavigation(null)}
    />
  );
}
