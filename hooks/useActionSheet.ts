import { useState } from 'react';

import type { Action, RecordInput } from '@/utils/actions/types';

import { useCancelAction, useProposeAction, useUndoAction } from './useActionMutations';
import { useSelectedCentre } from './useSelectedCentre';

interface ActionSheetOptions {
  onDone?: (action: Action) => void;
}

export interface ActionSheetController {
  /** Under "All my centres", asks for a centre unless `centreId` is given. */
  proposeRecords: (items: RecordInput[], centreId?: string) => void;
  proposeUndo: (actionId: string) => void;
  isOpen: boolean;
  action?: Action;
  error: Error | null;
  itemsAwaitingCentre: RecordInput[] | null;
  closeCentreChooser: () => void;
  retryProposal: () => void;
  /** Closes the sheet and cancels its action. */
  dismissSheet: () => void;
  completeAction: (action: Action) => void;
}

/** Proposes records by tap. The caller passes the result to one `ActionSheet`. */
export function useActionSheet({ onDone }: ActionSheetOptions = {}): ActionSheetController {
  const { centreId: selectedCentreId } = useSelectedCentre();
  const [itemsAwaitingCentre, setItemsAwaitingCentre] = useState<RecordInput[] | null>(null);
  const proposal = useProposeAction();
  const undo = useUndoAction();
  const cancellation = useCancelAction();
  const request = undo.isIdle ? proposal : undo;

  return {
    isOpen: !request.isIdle,
    action: request.data,
    error: request.error,
    itemsAwaitingCentre,
    proposeRecords: (items, centreId = selectedCentreId) => {
      if (centreId) proposal.mutate({ centreId, content: { kind: 'records', items } });
      else setItemsAwaitingCentre(items);
    },
    proposeUndo: (actionId) => undo.mutate(actionId),
    closeCentreChooser: () => setItemsAwaitingCentre(null),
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
      onDone?.(action);
    },
  };
}
