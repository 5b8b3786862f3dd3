import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '@/constants/theme';

import { Card } from './Card';
import { Divider } from './Divider';

interface ListGroupProps {
  children: ReactNode;
  tone?: Tone;
  testID?: string;
}

export function ListGroup({ children, tone, testID }: ListGroupProps) {
  // toArray drops the empty children that conditional rows leave, which must not get a divider.
  const rows = Children.toArray(children);

  return (
    <Card tone={tone} testID={testID} style={styles.group}>
      {Children.map(rows, (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: spacing.xs },
});
