import type { ToastShowParams } from 'react-native-toast-message';

import i18n from '@/i18n';
import { formatTime, joinDetails } from '@/utils/format';

import type { Action, ActionStatus, ActionSummary } from './types';

export function getActionStatus({ state, isExpired }: Action): ActionStatus {
  if (isExpired) return 'expired';
  return state === 'confirmed' ? 'saving' : state;
}

export function isFinalStatus(status: ActionStatus): boolean {
  return status === 'done' || status === 'cancelled' || status === 'expired';
}

/** Chooses between the copy that a parent loaded and the one that the last mutation returned. */
export function getLatestAction(loadedAction: Action, cachedAction?: Action): Action {
  if (!cachedAction || isFinalStatus(getActionStatus(loadedAction))) return loadedAction;
  return loadedAction.version > cachedAction.version ? loadedAction : cachedAction;
}

export function getDoneLabel(action: Action, summary: ActionSummary): string {
  const time = formatTime(action.confirmedAt ?? action.createdAt, action.centre.timezone);
  return summary.doneLabel ?? i18n.t('actions.saved', { time });
}

export function buildDoneToast(action: Action, summary: ActionSummary): ToastShowParams {
  return {
    type: 'success',
    text1: summary.doneTitle ?? summary.title,
    text2: joinDetails([getDoneLabel(action, summary), summary.detail]),
  };
}
