import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { Card } from './Card';
import { Stat, type StatProps } from './Stat';

export function StatTile(props: StatProps) {
  return (
    <Card style={styles.tile}>
      <Stat {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingVertical: spacing.md, paddingLeft: 14, paddingRight: spacing.xs },
});
