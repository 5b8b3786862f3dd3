import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { QueryContentProps } from '@/components/ui/QueryContent';
import type { Action } from '@/utils/actions/types';
import type { SendInput } from '@/utils/sends/content';

import { createActionQueryOptions, useProposeAction } from './useActionMutations';
import { useIsOnline } from './useIsOnline';

export interface SendActionSource {
  actionId?: string;
  centreId?: string;
  initialInput: SendInput;
}

/** Loads the action with `actionId`, or else proposes `initialInput` once `centreId` is known. */
export function useSendAction({
  actionId,
  centreId,
  initialInput,
}: SendActionSource): QueryContentProps<Action>['query'] {
  const isOnline = useIsOnline();
  const proposal = useProposeAction();
  const existing = useQuery({
    ...createActionQueryOptions(actionId ?? ''),
    enabled: actionId !== undefined,
  });

  function proposeAction() {
    if (centreId && !actionId && !proposal.data && !proposal.isPending)
      proposal.mutate({ centreId, content: initialInput });
  }

  const handleReady = useEffectEvent(proposeAction);
  useEffect(() => {
    if (isOnline) handleReady();
  }, [centreId, isOnline]);

  if (actionId) return existing;
  return { data: proposal.data, error: proposal.error, dataUpdatedAt: 0, refetch: proposeAction };
}
