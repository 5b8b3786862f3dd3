import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

/** Keeps VoiceOver inside the sheet. `aria-modal` hides only siblings, which here are the screens. */
export function SheetContainer({ children }: PropsWithChildren) {
  return (
    <View aria-modal style={styles.container}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
