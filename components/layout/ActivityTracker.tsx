import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSessionTimeouts } from '@/hooks/useSessionTimeouts';
import { recordUserActivity } from '@/utils/userActivity';

interface ActivityTrackerProps {
  children: ReactNode;
}

function observeTouch(): boolean {
  recordUserActivity();
  // Declining to become the responder lets the touch continue to its target.
  return false;
}

/** Mounted above the error boundary, so that the idle timeouts also apply to the crash screen. */
export function ActivityTracker({ children }: ActivityTrackerProps) {
  useSessionTimeouts();

  return (
    <View style={styles.container} onStartShouldSetResponderCapture={observeTouch}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
