import { usePathname, useRouter } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { useAccountContext } from '@/hooks/use-account-context';
import { useIsAppLocked } from '@/hooks/use-is-app-locked';
import { findSingleResult } from '@/services/import/import-queue';
import { importPendingFiles } from '@/services/import/incoming-files';
import type { ImportItem } from '@/types/import.type';

import { useImportNavigation } from './use-import-navigation';
import { usePendingFiles } from './use-incoming-files';

const IMPORT_PATH = '/import';
/** The screens that hold no work in progress: the tabs, Import, and the read-only views of a package. */
const INTERRUPTIBLE_PATH_PATTERN =
  /^\/(outbox|identities|settings|import|packages\/[^/]+(\/reader|\/signatures)?)?$/;

/** Imports files from other apps as they arrive. It opens them, unless the user is in the middle of a task. */
export function usePendingFileImport(): { isOpeningFile: boolean } {
  const context = useAccountContext();
  const pathname = usePathname();
  const router = useRouter();
  const { showResult, showSummary } = useImportNavigation();
  const pendingFiles = usePendingFiles();
  const isAppLocked = useIsAppLocked();
  const [activeBatchCount, setActiveBatchCount] = useState(0);
  const canInterrupt = INTERRUPTIBLE_PATH_PATTERN.test(pathname);
  const isOnImportScreen = pathname === IMPORT_PATH;

  const showImportScreen = useEffectEvent(() => {
    if (canInterrupt) router.navigate(IMPORT_PATH);
  });

  const handleSettled = useEffectEvent((items: ImportItem[]) => {
    const result = findSingleResult(items);
    if (!canInterrupt) showSummary(items);
    else if (result) showResult(result, isOnImportScreen ? 'replace' : 'push');
    else if (items.length === 1) router.navigate(IMPORT_PATH);
    else if (!isOnImportScreen) showSummary(items);
  });

  useEffect(() => {
    async function importBatch(): Promise<void> {
      setActiveBatchCount((count) => count + 1);
      const items = await importPendingFiles(context);
      setActiveBatchCount((count) => count - 1);
      if (items.length > 0) handleSettled(items);
    }

    // The message about a file would show on the lock screen, and expire there.
    if (isAppLocked) return;
    if (pendingFiles.length > 1) showImportScreen();
    if (pendingFiles.length > 0) void importBatch();
  }, [context, isAppLocked, pendingFiles]);

  return { isOpeningFile: activeBatchCount > 0 && canInterrupt && !isOnImportScreen };
}
