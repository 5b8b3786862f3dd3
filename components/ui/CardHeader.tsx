import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/constants/theme';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { RowContent } from './RowContent';

interface CardHeaderProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: ReactNode;
  trailing?: ReactNode;
}

export function CardHeader({ icon, tone, ...content }: CardHeaderProps) {
  return (
    <View style={styles.header}>
      <IconTile icon={icon} tone={tone} />
      <RowContent {...content} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
