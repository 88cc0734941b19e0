import type { PackageRecord } from '@/types/package.type';

import { appendRevisions } from './append-revisions';
import { type PackageDependencies, withLockedPackage } from './package-content';

/** Writes a draft's layout into its file, so that it can be sent unsigned. A prepared package is unchanged. */
export function finalizeLayout(context: PackageDependencies, packageId: string): Promise<PackageRecord> {
  return withLockedPackage(context, packageId, (loadedPackage) =>
    loadedPackage.record.isPrepared ? loadedPackage.record : appendRevisions(context, loadedPackage),
  );
}
