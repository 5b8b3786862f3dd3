import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import type { ButtonAction } from './Button';
import { Divider } from './Divider';
import { ListRow } from './ListRow';

/** The last row of a Card, which opens the screen that has the full answer. */
export function CardLink({ label, onPress }: ButtonAction) {
  return (
    <View style={styles.link}>
      <Divider />
      <ListRow title={label} titleColor="primary" onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  link: { marginBottom: -spacing.md },
});
