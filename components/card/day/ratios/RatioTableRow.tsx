import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { formatRatioCounts } from '@/utils/day/ratios';
import type { Ratio } from '@/utils/day/types';

import { MixedAgeNote } from './MixedAgeNote';
import { RatioHeading } from './RatioHeading';

interface RatioTableRowProps {
  title: string;
  detail?: string;
  ratio: Ratio;
  children?: ReactNode;
}

export function RatioTableRow({ title, detail, ratio, children }: RatioTableRowProps) {
  return (
    <View testID={`ratio-row-${title}`} style={styles.row}>
      <Divider />
      <View>
        <RatioHeading title={title} detail={detail} status={ratio.status} />
        {ratio.childCount > 0 && (
          <Text variant="caption" color={ratio.status === 'breach' ? 'danger' : 'text'}>
            {formatRatioCounts(ratio)}
          </Text>
        )}
        <MixedAgeNote ratio={ratio} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm },
});
