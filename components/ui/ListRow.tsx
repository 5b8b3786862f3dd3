import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { CheckboxMark } from './CheckboxMark';
import { Icon } from './Icon';
import { RadioMark } from './RadioMark';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

interface ListRowProps extends RowContentProps {
  leading?: ReactNode;
  /** A control of its own, placed outside the row's touch target so that screen readers reach it. */
  action?: ReactNode;
  /** Extra content under the row, aligned with the title. */
  footer?: ReactNode;
  onPress?: () => void;
  role?: 'button' | 'link' | 'checkbox' | 'radio';
  showChevron?: boolean;
  checked?: boolean;
  expanded?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  testID?: string;
}

export function ListRow({
  leading,
  trailing,
  action,
  footer,
  onPress,
  role = 'button',
  showChevron = Boolean(onPress) && role === 'button' && !trailing && !action,
  checked,
  expanded,
  disabled,
  accessibilityLabel,
  testID,
  ...text
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const mainStyle = [styles.main, !isLargeText && styles.fill];
  const content = (
    <>
      {leading}
      <RowContent trailing={trailing} {...text} />
      {role === 'checkbox' && <CheckboxMark checked={Boolean(checked)} />}
      {role === 'radio' && <RadioMark checked={Boolean(checked)} />}
      {showChevron && <Icon name="chevron-right" color="textMuted" />}
    </>
  );

  return (
    <View testID={testID}>
      <View style={!isLargeText && styles.row}>
        {onPress ? (
          <Touchable
            role={role}
            aria-label={accessibilityLabel}
            aria-checked={checked}
            aria-expanded={expanded}
            disabled={disabled}
            onPress={onPress}
            style={mainStyle}
          >
            {content}
          </Touchable>
        ) : (
          <View
            accessible={Boolean(accessibilityLabel)}
            aria-label={accessibilityLabel}
            style={mainStyle}
          >
            {content}
          </View>
        )}
        {action ? (
          <View style={isLargeText ? styles.stackedAction : styles.action}>{action}</View>
        ) : null}
      </View>
      {footer ? (
        <View style={[styles.footer, Boolean(leading) && styles.indented]}>{footer}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  main: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: 10,
  },
  fill: { flex: 1 },
  action: { paddingVertical: spacing.xs },
  stackedAction: { alignItems: 'flex-start', paddingBottom: spacing.md },
  footer: { marginTop: -spacing.xs, paddingBottom: 10 },
  indented: { paddingLeft: 40 + spacing.md },
});
