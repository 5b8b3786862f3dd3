import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/hooks/useTheme';

export interface SheetContentProps {
  children: ReactNode;
  title?: string;
  subtitle?: string;
  /** Fixed at the bottom, except with large text or the keyboard, where it would cover `children`. */
  footer?: ReactNode;
}

export function SheetContent({ children, title, subtitle, footer }: SheetContentProps) {
  const { colors } = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const isFooterFixed = !useIsLargeText() && !isKeyboardVisible && Boolean(footer);
  // The sheet takes the height of its scrolling content, so that content reserves the footer's.
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          style={[
            styles.content,
            { paddingBottom: isFooterFixed ? footerHeight + spacing.md : paddingBottom },
          ]}
        >
          {title ? (
            <View>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {subtitle ? <Text color="textMuted">{subtitle}</Text> : null}
            </View>
          ) : null}
          {children}
          {!isFooterFixed && footer}
        </View>
      </BottomSheetScrollView>
      {isFooterFixed && (
        <View
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[
            styles.footer,
            { backgroundColor: colors.surface, borderColor: colors.border, paddingBottom },
          ]}
        >
          {footer}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  footer: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
});
