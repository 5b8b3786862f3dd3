import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import * as Haptics from 'expo-haptics';

import type { Action, ActionInput } from '@/utils/actions/types';
import { createApiQueryOptions } from '@/utils/api/queryOptions';
import { apiPatch, apiPost } from '@/utils/api/requests';
import type { Schema } from '@/utils/api/types';
import { createChangePredicate } from '@/utils/liveUpdates/routes';

const CONFIRM_MUTATION_NAME = 'confirmAction';

/** Shorter than the default, so that a stalled Confirm offers Retry within 20 seconds. */
const CONFIRM_TIMEOUT_MS = 15_000;

export function createActionQueryOptions(id: string) {
  return createApiQueryOptions('/actions/{id}', { path: { id } });
}

function useCacheAction() {
  const queryClient = useQueryClient();
  return (action: Action) => {
    // Updates an existing query only: a response that arrives after sign-out must not be cached.
    queryClient.setQueriesData({ queryKey: createActionQueryOptions(action.id).queryKey }, action);
  };
}

export function useProposeAction() {
  return useMutation({
    mutationFn: (body: Schema<'ActionProposal'>) => apiPost('/actions', { body }),
  });
}

export function useUpdateAction(id: string) {
  return useMutation({
    mutationFn: (content: ActionInput) =>
      apiPatch('/actions/{id}', { path: { id }, body: { content } }),
    onSuccess: useCacheAction(),
  });
}

export function useConfirmAction(id: string) {
  const queryClient = useQueryClient();
  const cacheAction = useCacheAction();

  return useMutation({
    mutationKey: [CONFIRM_MUTATION_NAME, id],
    mutationFn: (body: Schema<'ActionConfirmation'>) =>
      apiPost('/actions/{id}/confirm', { path: { id }, body, timeoutMs: CONFIRM_TIMEOUT_MS }),
    onSuccess: (action) => {
      cacheAction(action);
      if (action.state !== 'done') return;
      const isCareOnly = action.content.kind === 'records' && action.content.isCareOnly;
      // A record can change many reports, and a correction changes an earlier card in the chat.
      void queryClient.invalidateQueries({ predicate: createChangePredicate(isCareOnly) });
    },
    onSettled: (action) => {
      const { Success, Warning } = Haptics.NotificationFeedbackType;
      void Haptics.notificationAsync(action?.state === 'done' ? Success : Warning);
    },
  });
}

export function useIsConfirming(id: string | null): boolean {
  return useIsMutating({ mutationKey: [CONFIRM_MUTATION_NAME, id] }) > 0;
}

export function useCancelAction() {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (id: string) => apiPost('/actions/{id}/cancel', { path: { id } }),
    onSuccess: useCacheAction(),
    // The action may have been saved by a Confirm whose response was lost.
    onError: () => void queryClient.invalidateQueries(),
  });
}

/** Proposes a new action that voids the records of the action with the given id. */
export function useUndoAction() {
  return useMutation({
    mutationFn: (id: string) => apiPost('/actions/{id}/undo', { path: { id } }),
  });
}
