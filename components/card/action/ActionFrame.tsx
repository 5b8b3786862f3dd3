import { type ReactNode, use } from 'react';

import { InsideSheetContext } from '@/components/sheet/InsideSheetContext';
import { SheetContent } from '@/components/sheet/SheetContent';
import { Card } from '@/components/ui/Card';
import { NoteList } from '@/components/ui/NoteList';
import { isFinalStatus } from '@/utils/actions/status';
import type { ActionSummary } from '@/utils/actions/types';

import { ActionButtons, type ActionButtonsProps } from './ActionButtons';
import { ActionNotice } from './ActionNotice';
import { CollapsedAction } from './CollapsedAction';

interface ActionFrameProps extends ActionButtonsProps {
  children: ReactNode;
  summary: ActionSummary;
  failureTitle?: string;
  /** Shown above the buttons until the action is final. */
  notice?: ReactNode;
  onUndo?: () => void;
}

/** The state and the buttons of an action of any kind, around its content. */
export function ActionFrame({
  children,
  summary,
  failureTitle,
  notice,
  onUndo,
  ...buttonProps
}: ActionFrameProps) {
  const isInsideSheet = use(InsideSheetContext);
  const { action, status } = buttonProps.controller;
  const notes = <NoteList notes={action.content.notes} />;

  if (isFinalStatus(status)) {
    const collapsedAction = (
      <CollapsedAction action={action} summary={summary} onUndo={onUndo}>
        {children}
        {notes}
      </CollapsedAction>
    );
    return isInsideSheet ? <SheetContent>{collapsedAction}</SheetContent> : collapsedAction;
  }

  const footer = (
    <>
      {notice}
      {notes}
      <ActionNotice controller={buttonProps.controller} failureTitle={failureTitle} />
      <ActionButtons {...buttonProps} />
    </>
  );

  if (isInsideSheet) return <SheetContent footer={footer}>{children}</SheetContent>;

  return (
    <Card testID="action-card" tone={status === 'failed' ? 'neutral' : 'primary'}>
      {children}
      {footer}
    </Card>
  );
}
