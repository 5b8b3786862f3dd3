import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { useAppStartup } from '@/hooks/useAppStartup';
import { useCrashReporting } from '@/hooks/useCrashReporting';

interface StartupGateProps {
  children: ReactNode;
}

/** Keeps the splash screen up until the fonts and the stored session are loaded. */
export function StartupGate({ children }: StartupGateProps) {
  useCrashReporting();
  const isReady = useAppStartup();

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady ? children : null;
}
