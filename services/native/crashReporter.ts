import {
  type Crashlytics,
  getCrashlytics,
  recordError,
  setUserId,
} from '@react-native-firebase/crashlytics';

import type { CrashReporter } from '../types';

async function callCrashlytics(call: (crashlytics: Crashlytics) => unknown): Promise<void> {
  try {
    await call(getCrashlytics());
  } catch (error) {
    // A failure of crash reporting must never affect the app.
    console.warn('Crashlytics call failed.', error);
  }
}

/** The first call also installs Crashlytics' handler for uncaught JavaScript errors. */
export const crashReporter: CrashReporter = {
  setUserId: (userId) => void callCrashlytics((client) => setUserId(client, userId ?? '')),
  recordError: (error) => void callCrashlytics((client) => recordError(client, error)),
};
