import { addEventListener, getLinkingURL, parse } from 'expo-linking';
import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { getSessionStatus } from '@/services/session/session-status';
import { type PackageVersion, packageVersionSchema } from '@/types/api.type';

import { useAppContext } from '@/hooks/use-app-context';
import { useSession } from '@/hooks/use-session';

export function useDeferredDownload(): PackageVersion | null {
  return useStore(useAppContext().deviceStores.deferredDownload.store).version;
}

/** Stores a download link that arrives before sign-in, because the router drops links to protected routes. */
export function useDownloadLinkDeferral(): void {
  const { crashReporter, deviceStores } = useAppContext();

  useEffect(() => {
    function deferLink(url: string | null): void {
      if (!url || getSessionStatus(deviceStores.session.getValue()) === 'signedIn') return;
      const version = packageVersionSchema.safeParse(parse(url).queryParams).data;
      if (!version) return;
      deviceStores.deferredDownload
        .updateValue({ version })
        .catch((error: unknown) => crashReporter.reportError(error));
    }

    deferLink(getLinkingURL());
    const subscription = addEventListener('url', ({ url }) => deferLink(url));
    return () => subscription.remove();
  }, [crashReporter, deviceStores]);
}

/** Opens the deferred link once, as soon as the account is open and has a valid session. */
export function useDeferredDownloadOpener(isAccountOpen: boolean): void {
  const router = useRouter();
  const { crashReporter, deviceStores } = useAppContext();
  const version = useDeferredDownload();
  const canDownload = useSession().tokenState === 'valid' && isAccountOpen;

  useEffect(() => {
    if (!version || !canDownload) return;
    router.push({ pathname: '/download', params: version });
    deviceStores.deferredDownload
      .updateValue({ version: null })
      .catch((error: unknown) => crashReporter.reportError(error));
  }, [canDownload, crashReporter, deviceStores, router, version]);
}
