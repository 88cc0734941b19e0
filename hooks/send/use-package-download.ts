import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import { downloadPackage } from '@/services/sending/download-package';
import type { PackageVersion } from '@/types/api.type';
import type { ImportResult } from '@/types/import.type';

import { useAccountContext } from '@/hooks/use-account-context';
import { useAsyncValue } from '@/hooks/use-async-value';

/** Starts at once, is aborted on unmount, and starts again when the connection returns after a failure. */
export function usePackageDownload(
  { packageId, sha256 }: PackageVersion,
  onReceive: (result: ImportResult) => void,
) {
  const context = useAccountContext();
  const [progress, setProgress] = useState(0);
  const download = useAsyncValue(
    useCallback(
      (signal: AbortSignal) => {
        setProgress(0);
        return downloadPackage(context, { packageId, sha256 }, { signal, onProgress: setProgress });
      },
      [context, packageId, sha256],
    ),
  );

  const handleNetworkChange = useEffectEvent((isOnline: boolean) => {
    if (isOnline && download.status === 'error') download.retry();
  });
  useEffect(() => context.network.subscribe((isOnline) => handleNetworkChange(isOnline)), [context]);

  const handleReceive = useEffectEvent(onReceive);
  useEffect(() => {
    if (download.value) handleReceive(download.value);
  }, [download.value]);

  return { ...download, progress };
}
