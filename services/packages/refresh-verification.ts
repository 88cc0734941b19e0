import { isCodedError } from '@/core/coded-error';
import type { DocumentVerification } from '@/core/package/verification.type';
import { yieldToEventLoop } from '@/core/yield-to-event-loop';

import { indexContent } from './index-content';
import { indexRecord } from './index-record';
import { inspectFile } from './inspect-file';
import { type PackageDependencies, withLockedPackage } from './package-content';
import { withPackageFile } from './package-file';

/** Verifies the stored file with the current time and trusted roots, and updates the records to match. */
export function verifyPackage(
  context: PackageDependencies,
  packageId: string,
): Promise<DocumentVerification> {
  return withLockedPackage(context, packageId, async ({ record, content }) => {
    const inspection = await withPackageFile(context, record, (source) => inspectFile(context, source));
    // Verification must work on a full disk, so a failure to update the records does not fail it.
    await Promise.allSettled([
      context.stores.packages.saveRecord({ ...record, ...indexRecord(record, inspection) }),
      context.stores.packageContents.saveRecord(indexContent(record, inspection, content)),
    ]);
    return inspection.verification;
  });
}

/** Verifies every package again after the trusted roots change, the most recently updated first. */
export async function refreshVerificationResults(context: PackageDependencies): Promise<void> {
  const records = context.stores.packages
    .listRecords()
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
  for (const { id } of records) {
    await yieldToEventLoop();
    try {
      await verifyPackage(context, id);
    } catch (error) {
      // A package that was deleted meanwhile, or that has lost its file, must not stop the others.
      if (!isCodedError(error)) throw error;
    }
  }
}
