import { ActionSheet } from '@/components/sheet/action/ActionSheet';
import { useActionSheet } from '@/hooks/useActionSheet';
import type { Action } from '@/utils/actions/types';

import { RecordsCard } from './RecordsCard';

interface RecordsActionCardProps {
  action: Action;
}

/** A records card that stays on screen once saved, where it offers Undo. */
export function RecordsActionCard({ action }: RecordsActionCardProps) {
  const undoSheet = useActionSheet(action.centre.id);

  return (
    <>
      <RecordsCard
        key={action.id}
        action={action}
        onUndo={() => undoSheet.proposeUndo(action.id)}
      />
      <ActionSheet controller={undoSheet} />
    </>
  );
}
