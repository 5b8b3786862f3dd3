import { type BottomSheetBackdropProps, BottomSheetModal } from '@gorhom/bottom-sheet';
import { type ReactNode, useCallback, useEffect, useEffectEvent, useRef } from 'react';
import { BackHandler, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { InsideSheetContext } from './InsideSheetContext';
import { SheetBackdrop } from './SheetBackdrop';
import { SheetContainer } from './SheetContainer';

export interface SheetModalProps {
  children: ReactNode;
  onClose: () => void;
  accessibilityLabel?: string;
  /** False ignores a swipe or a backdrop tap, to protect unsaved input. */
  isDismissible?: boolean;
  testID?: string;
}

const animationConfigs = { duration: 220 };

/** Presents itself when mounted. The library animates it closed when it is unmounted. */
export function SheetModal({
  children,
  onClose,
  accessibilityLabel,
  isDismissible = true,
  testID,
}: SheetModalProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  function handleDismiss() {
    // The library also reports the dismissal that follows an unmount, when modalRef is null.
    if (modalRef.current) onClose();
  }

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => <SheetBackdrop {...props} isDismissible={isDismissible} />,
    [isDismissible],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + spacing.xl}
      animationConfigs={animationConfigs}
      enablePanDownToClose={isDismissible}
      keyboardBlurBehavior="restore"
      backdropComponent={renderBackdrop}
      containerComponent={SheetContainer}
      onDismiss={handleDismiss}
      style={{ marginHorizontal: Math.max(0, (width - sizes.maxContentWidth) / 2) }}
      backgroundStyle={[styles.background, { backgroundColor: colors.surface }]}
      handleIndicatorStyle={[styles.handle, { backgroundColor: colors.border }]}
    >
      <View
        role="dialog"
        aria-label={accessibilityLabel}
        onAccessibilityEscape={onClose}
        testID={testID}
        style={styles.dialog}
      >
        <InsideSheetContext value>{children}</InsideSheetContext>
      </View>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderRadius: 0,
  },
  handle: { width: 40, height: 5 },
  dialog: { flex: 1 },
});
