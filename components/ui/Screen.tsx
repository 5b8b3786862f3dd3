import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { ContentColumn } from './ContentColumn';
import { OfflineBanner } from './OfflineBanner';
import { ScreenFooter } from './ScreenFooter';
import { ScreenHeader } from './ScreenHeader';
import { ScreenScrollView } from './ScreenScrollView';

export interface ScreenProps {
  children: ReactNode;
  title?: string;
  subtitle?: string;
  /** A `stack` screen has a back button. A `tab` screen leaves the bottom inset to the tab bar. */
  headerVariant?: 'stack' | 'tab';
  headerAction?: ReactNode;
  onTitlePress?: () => void;
  onBack?: () => void;
  /** Replaces the standard header. */
  header?: ReactNode;
  /** Fixed between the header and the content. */
  toolbar?: ReactNode;
  /** A callout fixed under the toolbar. */
  notice?: ReactNode;
  /** Fixed at the bottom, above the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => unknown;
  /** False when `children` bring their own list and padding. */
  scrollable?: boolean;
  keyboardAware?: boolean;
  background?: 'background' | 'surface';
  /** The query's `dataUpdatedAt`, for the offline banner. */
  updatedAt?: number;
  testID?: string;
}

export function Screen({
  children,
  title,
  subtitle,
  headerVariant,
  headerAction,
  onTitlePress,
  onBack,
  header,
  toolbar,
  notice,
  footer,
  onRefresh,
  scrollable = true,
  keyboardAware,
  background = 'background',
  updatedAt,
  testID,
}: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = headerVariant === 'tab' ? 0 : insets.bottom;
  const hasStandardHeader = !header && Boolean(title || onBack);

  return (
    <View
      testID={testID}
      style={[
        styles.fill,
        {
          backgroundColor: colors[background],
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: footer ? 0 : bottomInset,
        },
      ]}
    >
      <ContentColumn>
        {header}
        {hasStandardHeader && (
          <ScreenHeader
            variant={headerVariant}
            title={title}
            subtitle={subtitle}
            action={headerAction}
            onTitlePress={onTitlePress}
            onBack={onBack}
          />
        )}
      </ContentColumn>
      <OfflineBanner updatedAt={updatedAt} />
      {toolbar ? <ContentColumn style={styles.toolbar}>{toolbar}</ContentColumn> : null}
      {notice ? <ContentColumn style={styles.toolbar}>{notice}</ContentColumn> : null}
      {scrollable ? (
        <ScreenScrollView keyboardAware={keyboardAware} onRefresh={onRefresh}>
          {children}
        </ScreenScrollView>
      ) : (
        <ContentColumn style={styles.fill}>{children}</ContentColumn>
      )}
      {footer ? <ScreenFooter bottomInset={bottomInset}>{footer}</ScreenFooter> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
