import { type ErrorBoundaryProps, Stack } from 'expo-router';

import { AppProviders } from '@/components/shell/AppProviders';
import { CrashScreen } from '@/components/shell/CrashScreen';
import { useIncomingFileStorage } from '@/hooks/import/use-incoming-files';
import { useDownloadLinkDeferral } from '@/hooks/send/use-deferred-download';
import { useSession } from '@/hooks/use-session';

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  return (
    <AppProviders>
      <CrashScreen error={error} onRetry={() => void retry()} />
    </AppProviders>
  );
}

export default function RootLayout() {
  const isSignedIn = useSession().status === 'signedIn';
  useDownloadLinkDeferral();
  useIncomingFileStorage();

  return (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(main)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
    </AppProviders>
  );
}
