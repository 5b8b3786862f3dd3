import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { ContentColumn } from './ContentColumn';

interface ScreenFooterProps {
  children: ReactNode;
  bottomInset: number;
}

export function ScreenFooter({ children, bottomInset }: ScreenFooterProps) {
  const { colors } = useTheme();

  return (
    <KeyboardStickyView offset={{ opened: bottomInset }}>
      <View
        style={[
          styles.footer,
          {
            backgroundColor: colors.surface,
            borderColor: colors.border,
            paddingBottom: bottomInset,
          },
        ]}
      >
        <ContentColumn style={styles.content}>{children}</ContentColumn>
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: 1 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
