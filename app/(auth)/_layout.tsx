import { Stack } from 'expo-router';

import { useIntroduction } from '@/hooks/account/use-introduction';
import { useSession } from '@/hooks/use-session';

/** The group opens on the first screen whose guard passes. */
export default function AuthLayout() {
  const { status } = useSession();
  const introduction = useIntroduction();

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={status === 'signedOut' && !introduction.isCompleted}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
      <Stack.Protected guard={status !== 'needsName'}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="verify" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'needsName'}>
        <Stack.Screen name="name" />
      </Stack.Protected>
    </Stack>
  );
}
