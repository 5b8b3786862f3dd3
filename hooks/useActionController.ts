import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';

import { getActionStatus, getLatestAction, isFinalStatus } from '@/utils/actions/status';
import type { Action, ActionInput, ActionStatus } from '@/utils/actions/types';
import { getErrorMessage, isConnectionError } from '@/utils/api/errors';
import type { Schema } from '@/utils/api/types';

import {
  createActionQueryOptions,
  useCancelAction,
  useConfirmAction,
  useUpdateAction,
} from './useActionMutations';

export interface ActionController {
  action: Action;
  status: ActionStatus;
  /** Why the last confirm, update or cancel failed; empty when it did not. */
  errorMessage: string;
  /** True when a Confirm got no response, so the server may or may not have saved it. */
  isOutcomeUnknown: boolean;
  /** True when a Confirm returned the card still proposed, with a new warning or error. */
  needsReview: boolean;
  /** True while an update or a cancel is in flight. */
  isBusy: boolean;
  /** Resolves to null on a failure, which `errorMessage` reports. */
  updateAction: (content: ActionInput, onSuccess?: () => void) => Promise<Action | null>;
  confirmAction: (confirmation?: Partial<Schema<'ActionConfirmation'>>) => void;
  cancelAction: () => void;
}

const SAVING_POLL_INTERVAL_MS = 2000;

/** Reads the action from the cache, and polls only while the server reports it as saving. */
function useLatestAction(loadedAction: Action) {
  const { data, refetch } = useQuery({
    ...createActionQueryOptions(loadedAction.id),
    enabled: (query) =>
      getActionStatus(getLatestAction(loadedAction, query.state.data)) === 'saving',
    refetchInterval: SAVING_POLL_INTERVAL_MS,
  });
  return { action: getLatestAction(loadedAction, data), refetch };
}

function useDoneCallback(action: Action, onDone?: (action: Action) => void) {
  const reportedStateRef = useRef(action.state);
  const reportState = useEffectEvent(() => {
    if (action.state === 'done') onDone?.(action);
  });

  useEffect(() => {
    if (reportedStateRef.current !== action.state) reportState();
    reportedStateRef.current = action.state;
  }, [action.state]);
}

/** The lifecycle of one action, of any kind. */
export function useActionController(
  loadedAction: Action,
  onDone?: (action: Action) => void,
): ActionController {
  const { action, refetch } = useLatestAction(loadedAction);
  const update = useUpdateAction(action.id);
  const confirmation = useConfirmAction(action.id);
  const cancellation = useCancelAction();
  useDoneCallback(action, onDone);

  const error = update.error ?? cancellation.error ?? confirmation.error;

  function getStatus(): ActionStatus {
    const serverStatus = getActionStatus(action);
    if (isFinalStatus(serverStatus)) return serverStatus;
    if (confirmation.isPending) return 'saving';
    return confirmation.isError ? 'failed' : serverStatus;
  }

  function handleError(requestError: Error) {
    // A refusal usually means that this copy is stale: a lost response hid a newer version or state.
    if (!isConnectionError(requestError)) void refetch();
  }

  function clearEarlierResults() {
    confirmation.reset();
    cancellation.reset();
  }

  return {
    action,
    status: getStatus(),
    errorMessage: error ? getErrorMessage(error) : action.error,
    isOutcomeUnknown: isConnectionError(confirmation.error),
    needsReview: confirmation.data?.state === 'proposed',
    isBusy: update.isPending || cancellation.isPending,
    updateAction: (content, onSuccess) => {
      clearEarlierResults();
      return update.mutateAsync(content, { onSuccess, onError: handleError }).catch(() => null);
    },
    confirmAction: (overrides) => {
      update.reset();
      cancellation.reset();
      confirmation.mutate({ version: action.version, ...overrides }, { onError: handleError });
    },
    cancelAction: () => cancellation.mutate(action.id, { onError: handleError }),
  };
}
