import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { InsideSheetContext } from '@/components/sheet/InsideSheetContext';
import { Card } from '@/components/ui/Card';
import { spacing } from '@/constants/theme';
import { isFinalStatus } from '@/utils/actions/status';
import type { ActionSummary } from '@/utils/actions/types';

import { ActionButtons, type ActionButtonsProps } from './ActionButtons';
import { ActionNotice } from './ActionNotice';
import { CollapsedAction } from './CollapsedAction';

interface ActionFrameProps extends ActionButtonsProps {
  children: ReactNode;
  summary: ActionSummary;
  failureTitle?: string;
  onUndo?: () => void;
}

/** The state and the buttons of an action of any kind, around its content. */
export function ActionFrame({
  children,
  summary,
  failureTitle,
  onUndo,
  ...buttonProps
}: ActionFrameProps) {
  const isInsideSheet = use(InsideSheetContext);
  const { action, status } = buttonProps.controller;

  if (isFinalStatus(status)) {
    return (
      <CollapsedAction action={action} summary={summary} onUndo={onUndo}>
        {children}
      </CollapsedAction>
    );
  }

  const content = (
    <>
      {children}
      <ActionNotice controller={buttonProps.controller} failureTitle={failureTitle} />
      <ActionButtons {...buttonProps} />
    </>
  );

  return isInsideSheet ? (
    <View testID="action-card" style={styles.sheetContent}>
      {content}
    </View>
  ) : (
    <Card testID="action-card" tone={status === 'failed' ? 'neutral' : 'primary'}>
      {content}
    </Card>
  );
}

const styles = StyleSheet.create({
  sheetContent: { gap: spacing.md },
});
