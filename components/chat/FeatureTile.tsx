import { type Href, router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';

interface FeatureTileProps {
  icon: IconName;
  title: string;
  detail: string;
  href: Href;
  testID: string;
}

export function FeatureTile({ icon, title, detail, href, testID }: FeatureTileProps) {
  return (
    <Card filled testID={testID} onPress={() => router.push(href)} style={styles.tile}>
      <IconTile icon={icon} tone="onPrimary" size={48} />
      <View style={styles.texts}>
        <Text variant="subheading" color="onPrimary" style={styles.title}>
          {title}
        </Text>
        <Text variant="caption" color="onPrimary">
          {detail}
        </Text>
      </View>
      <Icon name="chevron-right" size={24} color="onPrimary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
  title: { fontSize: 17 },
});
