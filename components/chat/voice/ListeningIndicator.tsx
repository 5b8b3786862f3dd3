import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

import { WaveformBar } from './WaveformBar';

interface ListeningIndicatorProps {
  label: string;
}

const BAR_HEIGHTS = [7, 14, 9, 18, 12, 20, 10, 6];

export function ListeningIndicator({ label }: ListeningIndicatorProps) {
  return (
    <View style={styles.row}>
      <View style={styles.waveform}>
        {BAR_HEIGHTS.map((height) => (
          <WaveformBar key={height} height={height} periodMs={400 + height * 25} />
        ))}
      </View>
      <Text variant="caption" weight="semibold" color="primary" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: spacing.sm },
  waveform: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  label: { flex: 1 },
});
