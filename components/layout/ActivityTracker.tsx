import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { recordUserActivity } from '@/utils/userActivity';

interface ActivityTrackerProps {
  children: ReactNode;
}

function observeTouch(): boolean {
  recordUserActivity();
  // Declining to become the responder lets the touch continue to its target.
  return false;
}

export function ActivityTracker({ children }: ActivityTrackerProps) {
  return (
    <View style={styles.container} onStartShouldSetResponderCapture={observeTouch}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
