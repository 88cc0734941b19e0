import type { AccountContext } from '@/services/account-context';
import type { PackageContent } from '@/types/package-content.type';
import type { PackageRecord } from '@/types/package.type';

import { indexContent } from './index-content';
import { inspectFile } from './inspect-file';
import { assertPackageFileExists, withPackageFile } from './package-file';

export type PackageDependencies = Pick<
  AccountContext,
  'clock' | 'crypto' | 'fileSystem' | 'generateId' | 'getUser' | 'packageMutex' | 'readFont' | 'stores'
>;

export interface LoadedPackage {
  record: PackageRecord;
  content: PackageContent;
}

async function loadCurrentContent(
  context: PackageDependencies,
  record: PackageRecord,
): Promise<PackageContent> {
  const storedContent = await context.stores.packageContents.loadRecord(record.id);
  if (storedContent?.fileHash === record.fileHash) return storedContent;

  const inspection = await withPackageFile(context, record, (source) => inspectFile(context, source));
  const content = { ...indexContent(record, inspection, storedContent), fileHash: record.fileHash };
  await context.stores.packageContents.saveRecord(content);
  return content;
}

/** Runs `task` on the package's current records, while no other task can change the package. */
export function withLockedPackage<Result>(
  context: PackageDependencies,
  packageId: string,
  task: (loadedPackage: LoadedPackage) => Result | Promise<Result>,
): Promise<Result> {
  return context.packageMutex.runExclusive(packageId, async () => {
    const record = context.stores.packages.getRecord(packageId);
    assertPackageFileExists(context, record);
    return task({ record, content: await loadCurrentContent(context, record) });
  });
}

export function loadPackageContent(context: PackageDependencies, packageId: string): Promise<PackageContent> {
  return withLockedPackage(context, packageId, ({ content }) => content);
}
