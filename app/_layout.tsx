import { Stack } from 'expo-router';

import { AppFrame, CrashScreen, SessionEffects, SessionFrame } from '@/components';
import { useAppStage } from '@/hooks/useAppStage';

export const ErrorBoundary = CrashScreen;

export default function RootLayout() {
  const stage = useAppStage();

  return (
    <AppFrame>
      {stage !== 'signIn' && <SessionEffects />}
      <SessionFrame>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={stage === 'signIn'}>
            <Stack.Screen name="auth" />
          </Stack.Protected>
          <Stack.Protected guard={stage === 'centrePicker'}>
            <Stack.Screen name="centre-picker" />
          </Stack.Protected>
          <Stack.Protected guard={stage === 'tour'}>
            <Stack.Screen name="tour" />
          </Stack.Protected>
          <Stack.Protected guard={stage === 'main'}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="briefing" />
            <Stack.Screen name="capabilities" />
            <Stack.Screen name="child/[id]" />
            <Stack.Screen name="emergency-roll" />
            <Stack.Screen name="families" />
            <Stack.Screen name="help" />
            <Stack.Screen name="incident" />
            <Stack.Screen name="message" />
            <Stack.Screen name="settings" />
            <Stack.Screen name="summary" />
            <Stack.Screen name="team" />
            <Stack.Screen name="ticket" />
          </Stack.Protected>
        </Stack>
      </SessionFrame>
    </AppFrame>
  );
}
