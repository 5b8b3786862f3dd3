import { RecordsCard } from '@/components/card/action/RecordsCard';
import { SheetContent } from '@/components/sheet/SheetContent';
import { SheetModal } from '@/components/sheet/SheetModal';
import { useIsConfirming } from '@/hooks/useActionMutations';
import type { ActionSheetController } from '@/hooks/useActionSheet';
import { useSavedToast } from '@/hooks/useSavedToast';

import { ProposalStatus } from './ProposalStatus';

interface ActionSheetProps {
  controller: ActionSheetController;
}

export function ActionSheet({ controller }: ActionSheetProps) {
  const { action } = controller;
  const isSaving = useIsConfirming(action?.id ?? null);
  useSavedToast(controller.savedAction, controller.proposeUndo);

  function handleClose() {
    // Closing now would hide whether the save succeeded.
    if (!isSaving) controller.dismissSheet();
  }

  if (!controller.isOpen) return null;

  return (
    <SheetModal testID="action-sheet" isDismissible={!isSaving} onClose={handleClose}>
      {action ? (
        <RecordsCard
          key={action.id}
          action={action}
          onDone={controller.completeAction}
          onCancel={handleClose}
        />
      ) : (
        <SheetContent>
          <ProposalStatus error={controller.error} onRetry={controller.retryProposal} />
        </SheetContent>
      )}
    </SheetModal>
  );
}
