import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { focusManager } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { selectIsSessionRestored } from '@/redux/sessionSlice';
import { monitorConnectivity } from '@/utils/api/connectivity';
import { subscribeToRequestFailures } from '@/utils/api/requests';
import { restoreServerClock } from '@/utils/api/serverClock';
import { endSession, restoreSession } from '@/utils/session';

/** Starts the app-wide listeners. Returns true once the fonts and the session are loaded. */
export function useAppStartup(): boolean {
  const dispatch = useAppDispatch();
  const isSessionRestored = useAppSelector(selectIsSessionRestored);
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
    Inter_700Bold,
    ...MaterialCommunityIcons.font,
  });

  useEffect(() => {
    void restoreServerClock().finally(() => dispatch(restoreSession()));
  }, [dispatch]);

  useEffect(() => monitorConnectivity(), []);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => {
      subscription.remove();
      // Android can remount the app in the same runtime, after the 'active' event has passed.
      focusManager.setFocused(undefined);
    };
  }, []);

  useEffect(
    () =>
      subscribeToRequestFailures(({ error, isCurrentSession }) => {
        if (isCurrentSession && error.kind === 'http' && error.status === 401) {
          void dispatch(endSession('expired'));
        }
      }),
    [dispatch],
  );

  return isSessionRestored && (areFontsLoaded || fontError !== null);
}
