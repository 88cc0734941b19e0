import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAppContext } from '@/hooks/use-app-context';
import { storeIncomingFiles } from '@/services/import/incoming-files';
import type { PendingFile } from '@/types/incoming-file.type';

export function usePendingFiles(): readonly PendingFile[] {
  return useStore(useAppContext().deviceStores.pendingFiles).files;
}

/** Stores the files that other apps hand over, whether or not anyone is signed in. */
export function useIncomingFileStorage(): void {
  const context = useAppContext();
  useEffect(
    () =>
      context.incomingFileSource.subscribe((files) => {
        storeIncomingFiles(context, files).catch((error: unknown) =>
          context.crashReporter.reportError(error),
        );
      }),
    [context],
  );
}
