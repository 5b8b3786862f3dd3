import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';

interface CentreHeadingProps {
  name: string;
}

export function CentreHeading({ name }: CentreHeadingProps) {
  return (
    <View style={styles.heading}>
      <Icon name="home-city-outline" color="primary" />
      <Text role="heading" variant="subheading" style={styles.name}>
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
  name: { flex: 1 },
});
