import { Stack } from 'expo-router';

import { AppLockGate } from '@/components/app-lock/AppLockGate';
import { PendingFileImporter } from '@/components/import/PendingFileImporter';
import { CrashScreen } from '@/components/shell/CrashScreen';
import { LoadingScreen } from '@/components/shell/LoadingScreen';
import { OverlayProvider } from '@/components/ui/OverlayProvider';
import { useEntitlementMonitor } from '@/hooks/billing/use-entitlement-monitor';
import { AccountReactContext } from '@/hooks/use-account-context';
import { useDeferredDownloadOpener } from '@/hooks/send/use-deferred-download';
import { useOpenedAccount } from '@/hooks/account/use-opened-account';
import { useOutboxRunner } from '@/hooks/send/use-outbox-runner';
import { useSession } from '@/hooks/use-session';

/** Keeps the tabs below a screen that a link opened. */
export const unstable_settings = { anchor: '(tabs)' };

export default function MainLayout() {
  const { account, error, retry } = useOpenedAccount(useSession().user?.id);
  useEntitlementMonitor(account);
  useOutboxRunner(account);
  useDeferredDownloadOpener(account !== null);

  if (error) return <CrashScreen error={error} onRetry={retry} />;
  if (!account) return <LoadingScreen />;
  return (
    <AccountReactContext value={account}>
      <AppLockGate>
        <OverlayProvider>
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Screen name="(tabs)" />
          </Stack>
          <PendingFileImporter />
        </OverlayProvider>
      </AppLockGate>
    </AccountReactContext>
  );
}
