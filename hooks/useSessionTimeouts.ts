import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAppDispatch } from '@/redux/hooks';
import { enforceTimeouts } from '@/utils/session';

const CHECK_INTERVAL_MS = 5000;

export function useSessionTimeouts(): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    const checkTimeouts = () => void dispatch(enforceTimeouts());
    const timer = setInterval(checkTimeouts, CHECK_INTERVAL_MS);
    // Timers stop in the background, and the first touch after it would reset the idle time.
    const subscription = AppState.addEventListener('change', checkTimeouts);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [dispatch]);
}
