import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { getDoneLabel } from '@/utils/actions/status';
import type { Action, ActionSummary } from '@/utils/actions/types';

interface CollapsedActionProps {
  action: Action;
  summary: ActionSummary;
  children: ReactNode;
  onUndo?: () => void;
}

const outcomeIcons = {
  cancelled: 'close',
  cancelledAfterAttempt: 'close',
  expired: 'clock-alert-outline',
  corrected: 'undo-variant',
} as const;

function getOutcome({ state, confirmedAt, isExpired, isCorrected }: Action) {
  if (isExpired) return 'expired';
  if (state === 'cancelled') return confirmedAt ? 'cancelledAfterAttempt' : 'cancelled';
  return isCorrected ? 'corrected' : 'saved';
}

export function CollapsedAction({ action, summary, children, onUndo }: CollapsedActionProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const outcome = getOutcome(action);
  const rowProps = {
    title: action.state === 'done' ? (summary.doneTitle ?? summary.title) : summary.title,
    expanded: isExpanded,
    showChevron: false,
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <ListGroup testID="action-card">
      {outcome === 'saved' ? (
        <ListRow
          {...rowProps}
          leading={<IconTile icon={summary.icon} tone={summary.tone} />}
          subtitle={
            <Text variant="caption" color="textMuted" aria-live="polite">
              <Icon name="check" size={14} color="primary" />{' '}
              <Text variant="caption" weight="semibold" color="primary">
                {getDoneLabel(action, summary)}
              </Text>
              {summary.detail ? ` · ${summary.detail}` : null}
            </Text>
          }
          action={
            onUndo &&
            action.canUndo && (
              <Button label={t('common.undo')} variant="text" size="compact" onPress={onUndo} />
            )
          }
        />
      ) : (
        <ListRow
          {...rowProps}
          titleColor="textMuted"
          leading={<IconTile icon={outcomeIcons[outcome]} tone="neutral" />}
          subtitle={t(`actions.${outcome}`)}
        />
      )}
      {isExpanded && <View style={styles.details}>{children}</View>}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md, paddingVertical: spacing.md },
});
