import { useEffect, useEffectEvent } from 'react';
import Toast from 'react-native-toast-message';

import i18n from '@/i18n';
import { getRecordsContent } from '@/utils/actions/recordGroups';
import { summariseRecords } from '@/utils/actions/recordText';
import { buildDoneToast } from '@/utils/actions/status';
import type { Action } from '@/utils/actions/types';

const TOAST_DURATION_MS = 5000;

/** Reports `savedAction` in a toast, which is hidden on unmount because `onUndo` then has no sheet. */
export function useSavedToast(
  savedAction: Action | undefined,
  onUndo: (actionId: string) => void,
): void {
  const showToast = useEffectEvent((action: Action) => {
    const summary = summariseRecords(getRecordsContent(action).items, action.centre.timezone);
    const undoButton = { label: i18n.t('common.undo'), onPress: () => onUndo(action.id) };
    Toast.show({
      ...buildDoneToast(action, summary),
      visibilityTime: TOAST_DURATION_MS,
      props: { action: action.canUndo ? undoButton : undefined },
    });
  });

  useEffect(() => {
    if (!savedAction) return;
    showToast(savedAction);
    return () => Toast.hide();
  }, [savedAction]);
}
