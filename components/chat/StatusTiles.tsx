import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { TileRow } from '@/components/ui/TileRow';
import { spacing } from '@/constants/theme';
import type { Schema } from '@/utils/api/types';
import { describeRatioTile, describeResponsiblePersonTile } from '@/utils/chat/tiles';

interface StatusTilesProps {
  report: Schema<'RatioReport'>;
}

export function StatusTiles({ report }: StatusTilesProps) {
  const tiles = [describeRatioTile(report), describeResponsiblePersonTile(report)];

  return (
    <TileRow minTileWidth={132}>
      {tiles.map(({ icon, tone, title, detail }) => (
        <Card key={detail} onPress={() => router.navigate('/ratios')} style={styles.tile}>
          <IconTile icon={icon} tone={tone} />
          <View>
            <Text weight="semibold" color={tone === 'danger' ? 'danger' : 'text'}>
              {title}
            </Text>
            <Text variant="caption" color="textMuted">
              {detail}
            </Text>
          </View>
        </Card>
      ))}
    </TileRow>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: spacing.sm, paddingVertical: 14 },
});
