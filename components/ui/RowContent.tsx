import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName, type FontWeight } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { Text } from './Text';

export interface RowContentProps {
  title: string;
  titleColor?: ColorName;
  titleWeight?: FontWeight;
  subtitle?: ReactNode;
  /** Shown after the text, or under it at large text sizes. */
  trailing?: ReactNode;
}

export function RowContent({
  title,
  titleColor,
  titleWeight = 'semibold',
  subtitle,
  trailing,
}: RowContentProps) {
  const isLargeText = useIsLargeText();

  return (
    <View style={isLargeText ? styles.column : styles.row}>
      <View style={isLargeText ? styles.columnText : styles.rowText}>
        <Text weight={titleWeight} color={titleColor}>
          {title}
        </Text>
        {typeof subtitle === 'string'
          ? subtitle !== '' && (
              <Text variant="caption" color="textMuted">
                {subtitle}
              </Text>
            )
          : subtitle}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  column: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  rowText: { flex: 1 },
  columnText: { alignSelf: 'stretch' },
});
