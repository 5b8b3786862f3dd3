import { useQuery } from '@tanstack/react-query';

import { getActionStatus, getLatestAction, isFinalStatus } from '@/utils/actions/status';

import { createActionQueryOptions } from './useActionMutations';
import { useChatHistory } from './useChatHistory';

/** Whether the latest reply has an action card that still awaits Confirm or Cancel. */
export function useHasOpenCard(): boolean {
  const { messages } = useChatHistory();
  const action = messages.at(0)?.cards.find((card) => card.type === 'action')?.action;
  const { data: cachedAction } = useQuery({
    ...createActionQueryOptions(action?.id ?? ''),
    enabled: false,
  });
  return action ? !isFinalStatus(getActionStatus(getLatestAction(action, cachedAction))) : false;
}
