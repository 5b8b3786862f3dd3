import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';

import { ListGroup } from './ListGroup';
import { Skeleton } from './Skeleton';

interface ListSkeletonProps {
  rowCount?: number;
}

export function ListSkeleton({ rowCount = 5 }: ListSkeletonProps) {
  return (
    <ListGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={40} height={40} radius={radii.pill} />
          <View style={styles.lines}>
            <Skeleton width="50%" height={14} />
            <Skeleton width="75%" height={10} />
          </View>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  lines: { flex: 1, gap: spacing.sm },
});
