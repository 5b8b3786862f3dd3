import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  detail?: ReactNode;
}

export function SectionHeading({ title, detail }: SectionHeadingProps) {
  return (
    <View style={styles.heading}>
      <Text
        role="heading"
        variant="caption"
        weight="semibold"
        color="textMuted"
        style={styles.title}
      >
        {title}
      </Text>
      {typeof detail === 'string' ? (
        <Text variant="caption" weight="semibold" color="textMuted">
          {detail}
        </Text>
      ) : (
        detail
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: 2,
  },
  title: { flexShrink: 1 },
});
