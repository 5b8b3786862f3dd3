import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/constants/theme';

interface TileRowProps {
  children: ReactNode;
  /** Width below which tiles wrap, at the default text size. */
  minTileWidth?: number;
}

export function TileRow({ children, minTileWidth = 88 }: TileRowProps) {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.row}>
      {Children.map(children, (tile) =>
        tile ? (
          <View style={[styles.tile, { flexBasis: minTileWidth * fontScale }]}>{tile}</View>
        ) : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, flexShrink: 1 },
});
