import { useState } from 'react';

import type { Action, RecordArguments, RecordInput } from '@/utils/actions/types';

import { useCancelAction, useProposeAction, useUndoAction } from './useActionMutations';

interface ActionSheetOptions {
  onDone?: (action: Action) => void;
}

export interface ActionSheetController {
  proposeRecord: (recordArguments: RecordArguments) => void;
  proposeRecords: (items: RecordInput[]) => void;
  proposeUndo: (actionId: string) => void;
  isOpen: boolean;
  action?: Action;
  /** The action that the sheet last saved, until the sheet opens again. */
  savedAction?: Action;
  error: Error | null;
  retryProposal: () => void;
  /** Closes the sheet and cancels its action. */
  dismissSheet: () => void;
  completeAction: (action: Action) => void;
}

/** Proposes records at `centreId` by tap. The caller passes the result to one `ActionSheet`. */
export function useActionSheet(
  centreId: string,
  { onDone }: ActionSheetOptions = {},
): ActionSheetController {
  const [savedAction, setSavedAction] = useState<Action>();
  const proposal = useProposeAction();
  const undo = useUndoAction();
  const cancellation = useCancelAction();
  const request = undo.isIdle ? proposal : undo;

  function proposeRecords(items: RecordInput[]) {
    setSavedAction(undefined);
    proposal.mutate({ centreId, content: { kind: 'records', items } });
  }

  return {
    isOpen: !request.isIdle,
    action: request.data,
    savedAction,
    error: request.error,
    proposeRecord: (recordArguments) => proposeRecords([{ arguments: recordArguments }]),
    proposeRecords,
    proposeUndo: (actionId) => {
      setSavedAction(undefined);
      undo.mutate(actionId);
    },
    retryProposal: () => {
      if (undo.isError) undo.mutate(undo.variables);
      if (proposal.isError) proposal.mutate(proposal.variables);
    },
    dismissSheet: () => {
      // If this request fails, the action stays proposed and expires at the end of the day.
      if (request.data) cancellation.mutate(request.data.id);
      request.reset();
    },
    completeAction: (action) => {
      request.reset();
      setSavedAction(action);
      onDone?.(action);
    },
  };
}
