import type { AccountContext } from '@/services/account-context';
import { deleteUnreferencedFiles, getAccountDirectory } from '@/services/files/account-files';
import { reconcileOutbox } from '@/services/outbox/reconcile-outbox';
import { reconcileTemplates } from '@/services/templates/template-storage';

type ReconcileDependencies = Pick<AccountContext, 'fileSystem' | 'getUser' | 'stores'>;

async function deleteOrphanedFiles(context: ReconcileDependencies): Promise<void> {
  const { stores } = context;
  // An unreadable record may refer to any file.
  if (stores.packages.store.getState().unreadableIds.size > 0) return;
  const referencedPaths = stores.packages.listRecords().map(({ pdfPath }) => pdfPath);
  await deleteUnreferencedFiles(context, 'packages', referencedPaths);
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
  await reconcileTemplates(context);
}
