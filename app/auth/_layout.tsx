import { Stack } from 'expo-router';

import { useAppSelector } from '@/redux/hooks';
import { selectIsPinRequired, selectUnlockableUsers } from '@/redux/sessionSlice';

export default function AuthLayout() {
  const isPinRequired = useAppSelector(selectIsPinRequired);
  const hasUnlockableUsers = useAppSelector(selectUnlockableUsers).length > 0;

  // The first screen whose guard passes is the one that opens.
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={isPinRequired}>
        <Stack.Screen name="choose-pin" />
      </Stack.Protected>
      <Stack.Protected guard={!isPinRequired}>
        <Stack.Protected guard={hasUnlockableUsers}>
          <Stack.Screen name="unlock" />
        </Stack.Protected>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="enrol" />
        <Stack.Screen name="code" />
        <Stack.Screen name="forgot-password" />
      </Stack.Protected>
    </Stack>
  );
}
