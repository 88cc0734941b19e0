import { hasErrorCode } from '@/core/coded-error';
import { computeSourceHash } from '@/core/digest';
import { ApiError } from '@/services/api/api-error';
import {
  downloadPackageFile,
  type TransferControls,
  type TransferDependencies,
} from '@/services/api/package-transfer';
import { withOpenFile } from '@/services/files/account-files';
import { importDocument } from '@/services/packages/import-document';
import type { PackageDependencies } from '@/services/packages/package-content';
import { requireAccountToken } from '@/services/session/account-token';
import type { PackageVersion } from '@/types/api.type';
import type { ImportResult } from '@/types/import.type';
import type { PackageRecord } from '@/types/package.type';

type DownloadDependencies = PackageDependencies & TransferDependencies;

/** Names a downloaded PDF that has no manifest, which this app never uploads. */
const DEFAULT_TITLE = 'PDF';

function findStoredVersion(
  { fileSystem, stores }: DownloadDependencies,
  { sha256 }: PackageVersion,
): PackageRecord | undefined {
  return stores.packages
    .listRecords()
    .find(
      ({ isPrepared, fileHash, pdfPath }) => isPrepared && fileHash === sha256 && fileSystem.hasFile(pdfPath),
    );
}

function importFromServer(
  context: DownloadDependencies,
  version: PackageVersion,
  controls: TransferControls,
): Promise<ImportResult> {
  const { crypto, fileSystem } = context;
  return importDocument(context, DEFAULT_TITLE, async (path) => {
    const sessionToken = await requireAccountToken(context);
    await downloadPackageFile(context, { ...controls, version, path, sessionToken });
    const fileHash = await withOpenFile(fileSystem, path, (source) => computeSourceHash(crypto, source));
    if (fileHash !== version.sha256) {
      throw new ApiError('checksumMismatch', `The download has SHA-256 ${fileHash}, not ${version.sha256}`);
    }
  });
}

/**
 * Receives the version that a download link names. One that is already stored needs no network. Without a
 * valid session it throws `unauthorized`, and the link opens again after the next sign-in.
 */
export async function downloadPackage(
  context: DownloadDependencies,
  version: PackageVersion,
  controls: TransferControls,
): Promise<ImportResult> {
  const storedVersion = findStoredVersion(context, version);
  if (storedVersion) return { packageId: storedVersion.id, outcome: 'identical' };
  try {
    return await importFromServer(context, version, controls);
  } catch (error) {
    if (hasErrorCode(error, 'unauthorized'))
      await context.deviceStores.deferredDownload.updateValue({ version });
    throw error;
  }
}
