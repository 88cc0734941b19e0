import type { AccountContext } from '@/services/account-context';
import { deleteItems } from '@/services/outbox/outbox-items';
import { getOutgoingDirectory } from '@/services/sending/outgoing-file';
import type { PackageRecord } from '@/types/package.type';

import { countSignedSigners } from './package-status';

/** True when this device holds the only copy of a signature. */
export function hasUnsentSignature(record: PackageRecord): boolean {
  return (
    countSignedSigners(record) > 0 &&
    record.status !== 'declined' &&
    record.sharedFileHash !== record.fileHash
  );
}

/** Deleting the package record is the commit point. `reconcileFiles` removes what a crash leaves after it. */
export function deletePackage(
  context: Pick<AccountContext, 'fileSystem' | 'getUser' | 'packageMutex' | 'stores'>,
  packageId: string,
): Promise<void> {
  const { fileSystem, packageMutex, stores } = context;
  return packageMutex.runExclusive(packageId, async () => {
    const { pdfPath } = stores.packages.getRecord(packageId);
    await stores.packages.deleteRecord(packageId);
    await deleteItems(context, (item) => item.packageId === packageId);
    await fileSystem.deletePath(pdfPath);
    await fileSystem.deletePath(getOutgoingDirectory(context, packageId));
    await stores.packageContents.deleteRecord(packageId);
    await stores.signingDrafts.deleteRecord(packageId);
  });
}
