import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { SectionHeading } from './SectionHeading';

interface SectionProps {
  children: ReactNode;
  title?: string;
  detail?: ReactNode;
  testID?: string;
}

export function Section({ children, title, detail, testID }: SectionProps) {
  return (
    <View testID={testID} style={styles.section}>
      {title ? <SectionHeading title={title} detail={detail} /> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
