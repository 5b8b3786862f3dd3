import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Ratio } from '@/utils/day/types';

import { RatioBadge } from './RatioBadge';

interface RatioHeadingProps {
  title: string;
  detail?: string;
  status: Ratio['status'];
  isOnPrimary?: boolean;
}

export function RatioHeading({ title, detail, status, isOnPrimary }: RatioHeadingProps) {
  const isLargeText = useIsLargeText();

  return (
    <View style={isLargeText ? styles.column : styles.row}>
      <View style={[styles.texts, !isLargeText && styles.fill]}>
        <Text role="heading" variant="subheading" color={isOnPrimary ? 'onPrimary' : 'text'}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color={isOnPrimary ? 'onPrimary' : 'textMuted'}>
            {detail}
          </Text>
        ) : null}
      </View>
      <RatioBadge status={status} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  column: { alignItems: 'flex-start', gap: spacing.xs },
  texts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  fill: { flex: 1 },
});
