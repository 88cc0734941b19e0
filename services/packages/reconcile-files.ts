import type { AccountContext } from '@/services/account-context';
import { getAccountDirectory } from '@/services/files/account-files';
import { reconcileOutbox } from '@/services/outbox/reconcile-outbox';

type ReconcileDependencies = Pick<AccountContext, 'fileSystem' | 'getUser' | 'stores'>;

async function deleteOrphanedFiles(context: ReconcileDependencies): Promise<void> {
  const { fileSystem, stores } = context;
  // An unreadable record may refer to any file.
  if (stores.packages.store.getState().unreadableIds.size > 0) return;
  const referencedPaths = new Set(stores.packages.listRecords().map(({ pdfPath }) => pdfPath));
  for (const path of await fileSystem.listFiles(getAccountDirectory(context, 'packages'))) {
    if (!referencedPaths.has(path)) await fileSystem.deletePath(path);
  }
}

async function deleteOrphanedRecords({ stores }: ReconcileDependencies): Promise<void> {
  const { records, unreadableIds } = stores.packages.store.getState();
  for (const collection of [stores.packageContents, stores.signingDrafts]) {
    for (const packageId of await collection.listStoredIds()) {
      if (!records.has(packageId) && !unreadableIds.has(packageId)) await collection.deleteRecord(packageId);
    }
  }
}

/** Removes what an interrupted write left behind. It runs before anything else can write. */
export async function reconcileFiles(context: ReconcileDependencies): Promise<void> {
  await context.fileSystem.deletePath(getAccountDirectory(context, 'temporary'));
  await deleteOrphanedFiles(context);
  await deleteOrphanedRecords(context);
  await reconcileOutbox(context);
}
