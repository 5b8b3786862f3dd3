import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { describeChild } from '@/utils/families/directory';
import type { ChildProfile } from '@/utils/families/types';
import { joinDetails } from '@/utils/format';

interface ChildHeadingProps {
  child: ChildProfile;
  detail?: string;
}

export function ChildHeading({ child, detail }: ChildHeadingProps) {
  return (
    <View style={styles.header}>
      <Avatar name={child.name} size={56} />
      <View style={styles.titles}>
        <Text role="heading" variant="heading">
          {child.name}
        </Text>
        <Text color="textMuted">{joinDetails([describeChild(child), detail])}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
