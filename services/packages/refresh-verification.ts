import { isCodedError } from '@/core/coded-error';
import type { DocumentVerification } from '@/core/package/verification.type';
import { yieldToEventLoop } from '@/core/yield-to-event-loop';
import type { AccountContext } from '@/services/account-context';
import { sortNewestFirst } from '@/services/library/package-query';
import type { PackageRecord } from '@/types/package.type';

import { indexContent } from './index-content';
import { indexRecord } from './index-record';
import { inspectFile } from './inspect-file';
import { type PackageDependencies, withLockedPackage } from './package-content';
import { withPackageFile } from './package-file';

type RefreshDependencies = PackageDependencies & Pick<AccountContext, 'crashReporter'>;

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

/** Verifies the most recently updated first, as the Library lists them. */
async function verifyPackages(context: PackageDependencies, records: PackageRecord[]): Promise<void> {
  for (const { id } of sortNewestFirst(records)) {
    await yieldToEventLoop();
    try {
      await verifyPackage(context, id);
    } catch (error) {
      // A package that was deleted meanwhile, or that has lost its file, must not stop the others.
      if (!isCodedError(error)) throw error;
    }
  }
}

function listNewlyExpiredPackages({ clock, stores }: PackageDependencies): PackageRecord[] {
  const currentTime = clock.getCurrentTime();
  return stores.packages
    .listRecords()
    .filter(
      ({ nextCertificateExpiry }) => nextCertificateExpiry && new Date(nextCertificateExpiry) < currentTime,
    );
}

async function refreshStaleResults(context: PackageDependencies): Promise<void> {
  const { packages, verificationRefresh } = context.stores;
  const { pendingTrustChangeId } = verificationRefresh.getValue();
  if (pendingTrustChangeId === null) return verifyPackages(context, listNewlyExpiredPackages(context));

  await verifyPackages(context, packages.listRecords());
  // A change that was made meanwhile stays pending until its own refresh ends.
  await verificationRefresh.updateValue((latestRefresh) =>
    latestRefresh.pendingTrustChangeId === pendingTrustChangeId ? { pendingTrustChangeId: null } : {},
  );
}

/**
 * Verifies again the packages whose stored result predates a trust change or a certificate's expiry.
 * It runs in the background, because its duration grows with the library.
 */
export function startVerificationRefresh(context: RefreshDependencies): void {
  refreshStaleResults(context).catch((error: unknown) => context.crashReporter.reportError(error));
}

/** The refresh is recorded before `writeChange` runs, so that the next start repeats an interrupted one. */
export async function applyTrustChange(
  context: RefreshDependencies,
  writeChange: () => Promise<void>,
): Promise<void> {
  await context.stores.verificationRefresh.updateValue({ pendingTrustChangeId: context.generateId() });
  try {
    await writeChange();
  } finally {
    startVerificationRefresh(context);
  }
}
