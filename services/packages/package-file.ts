import type { ByteSource } from '@/core/byte-source';
import type { AccountContext } from '@/services/account-context';
import { getAccountDirectory, withOpenFile } from '@/services/files/account-files';
import type { PackageRecord } from '@/types/package.type';

import { LibraryError } from './library-error';

/** Every version gets its own path, so that no stored file is ever overwritten or shown from a stale cache. */
export function createPackageFilePath(context: Pick<AccountContext, 'generateId' | 'getUser'>): string {
  return `${getAccountDirectory(context, 'packages')}/${context.generateId()}.pdf`;
}

export function assertPackageFileExists(
  context: Pick<AccountContext, 'fileSystem'>,
  record: PackageRecord,
): void {
  if (!context.fileSystem.hasFile(record.pdfPath)) {
    throw new LibraryError('packageFileMissing', `No file exists at pdfPath ${record.pdfPath}`);
  }
}

/** Runs `task` with the package's current file open. */
export async function withPackageFile<Result>(
  context: Pick<AccountContext, 'fileSystem'>,
  record: PackageRecord,
  task: (source: ByteSource) => Result | Promise<Result>,
): Promise<Result> {
  assertPackageFileExists(context, record);
  return withOpenFile(context.fileSystem, record.pdfPath, task);
}
