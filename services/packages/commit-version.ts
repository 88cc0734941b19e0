import type { AccountContext } from '@/services/account-context';
import type { PackageContent } from '@/types/package-content.type';
import type { PackageRecord } from '@/types/package.type';

import { indexRecord, type PackageMetadata } from './index-record';
import type { FileInspection } from './inspect-file';
import { createPackageFilePath } from './package-file';

/** A verified file in the temporary directory. */
export interface StagedFile {
  temporaryPath: string;
  inspection: FileInspection;
}

/**
 * Makes `stagedFile` the package's file. Writing the package record is the commit point: a failure before it
 * leaves the previous version, and what a crash leaves behind on either side is removed by `reconcileFiles`.
 */
export async function commitVersion(
  context: Pick<AccountContext, 'clock' | 'fileSystem' | 'generateId' | 'getUser' | 'stores'>,
  stagedFile: StagedFile,
  metadata: PackageMetadata,
  content: PackageContent,
): Promise<PackageRecord> {
  const { fileSystem, stores } = context;
  const previousRecord = stores.packages.findRecord(metadata.id);
  const record: PackageRecord = {
    ...indexRecord(metadata, stagedFile.inspection),
    pdfPath: createPackageFilePath(context),
    updatedAt: context.clock.getCurrentTime().toISOString(),
  };

  await fileSystem.moveFile(stagedFile.temporaryPath, record.pdfPath);
  try {
    // A new package's content may hold a layout that cannot be rebuilt from the file.
    if (!previousRecord) await stores.packageContents.saveRecord(content);
    await stores.packages.saveRecord(record);
  } catch (error) {
    await fileSystem.deletePath(record.pdfPath);
    throw error;
  }

  if (previousRecord) {
    // The version is committed, so neither failure is propagated: stale content is rebuilt when it is loaded.
    await Promise.allSettled([
      stores.packageContents.saveRecord(content),
      fileSystem.deletePath(previousRecord.pdfPath),
    ]);
  }
  return record;
}
