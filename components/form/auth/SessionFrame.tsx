import type { ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsSharedDevice } from '@/hooks/useIsSharedDevice';

import { CurrentUserBar } from './CurrentUserBar';

interface SessionFrameProps {
  children: ReactNode;
}

/** On a shared device, names the user above every screen. */
export function SessionFrame({ children }: SessionFrameProps) {
  const user = useCurrentUser();
  const insets = useSafeAreaInsets();
  const hasUserBar = useIsSharedDevice() && user !== null;

  return (
    <>
      {hasUserBar && <CurrentUserBar displayName={user.displayName} />}
      <SafeAreaInsetsContext value={hasUserBar ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}
