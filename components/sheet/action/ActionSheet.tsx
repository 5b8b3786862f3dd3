import Toast from 'react-native-toast-message';

import { RecordsCard } from '@/components/card/action/RecordsCard';
import { CentreSwitcherSheet } from '@/components/sheet/centre/CentreSwitcherSheet';
import { Sheet } from '@/components/sheet/Sheet';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { LoadingState } from '@/components/ui/LoadingState';
import { useIsConfirming } from '@/hooks/useActionMutations';
import type { ActionSheetController } from '@/hooks/useActionSheet';
import { getRecordsContent } from '@/utils/actions/recordGroups';
import { summariseRecords } from '@/utils/actions/recordText';
import { getDoneLabel } from '@/utils/actions/status';
import type { Action } from '@/utils/actions/types';
import { getErrorMessage } from '@/utils/api/errors';
import { joinDetails } from '@/utils/format';

interface ActionSheetProps {
  controller: ActionSheetController;
}

const TOAST_DURATION_MS = 2500;

function showSavedToast(action: Action) {
  const summary = summariseRecords(getRecordsContent(action).items, action.centre.timezone);
  Toast.show({
    type: 'success',
    visibilityTime: TOAST_DURATION_MS,
    text1: summary.doneTitle ?? summary.title,
    text2: joinDetails([getDoneLabel(action, summary), summary.detail]),
  });
}

export function ActionSheet({ controller }: ActionSheetProps) {
  const { action, error, itemsAwaitingCentre } = controller;
  const isSaving = useIsConfirming(action?.id ?? null);

  function handleDone(savedAction: Action) {
    showSavedToast(savedAction);
    controller.completeAction(savedAction);
  }

  function handleClose() {
    // Closing now would hide whether the save succeeded.
    if (!isSaving) controller.dismissSheet();
  }

  return (
    <>
      {itemsAwaitingCentre && (
        <CentreSwitcherSheet
          isOpen
          requireSingleCentre
          onSelect={(centreId) => controller.proposeRecords(itemsAwaitingCentre, centreId)}
          onClose={controller.closeCentreChooser}
        />
      )}
      <Sheet
        testID="action-sheet"
        isOpen={controller.isOpen}
        isDismissible={!isSaving}
        onClose={handleClose}
      >
        {action && (
          <RecordsCard key={action.id} action={action} onDone={handleDone} onCancel={handleClose} />
        )}
        {error && (
          <ErrorState message={getErrorMessage(error)} onRetry={controller.retryProposal} />
        )}
        {!action && !error && (
          <LoadingState>
            <ListSkeleton rowCount={3} />
          </LoadingState>
        )}
      </Sheet>
    </>
  );
}
