import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

import { ContentColumn } from './ContentColumn';

interface ScreenScrollViewProps {
  children: ReactNode;
  keyboardAware?: boolean;
  onRefresh?: () => unknown;
}

/** Leaves room between a focused field and the keyboard for the field's error and a footer. */
const KEYBOARD_OFFSET = 112;

export function ScreenScrollView({ children, keyboardAware, onRefresh }: ScreenScrollViewProps) {
  const refreshProps = usePullToRefresh(onRefresh);
  const scrollProps: ScrollViewProps = {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: styles.container,
    refreshControl: onRefresh && <RefreshControl {...refreshProps} />,
    children: <ContentColumn style={styles.content}>{children}</ContentColumn>,
  };

  return keyboardAware ? (
    <KeyboardAwareScrollView bottomOffset={KEYBOARD_OFFSET} {...scrollProps} />
  ) : (
    <ScrollView {...scrollProps} />
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
});
