import { computeSourceHash } from '@/core/digest';
import { ApiError } from '@/services/api/api-error';
import {
  downloadPackageFile,
  type TransferControls,
  type TransferDependencies,
} from '@/services/api/package-transfer';
import { withOpenFile } from '@/services/files/account-files';
import { importDocument, type ImportResult } from '@/services/packages/import-document';
import type { PackageDependencies } from '@/services/packages/package-content';
import { requireAccountToken } from '@/services/session/account-token';
import type { PackageVersion } from '@/types/api.type';

/** Names a downloaded PDF that has no manifest, which this app never uploads. */
const DEFAULT_TITLE = 'PDF';

/** Receives the version that a download link names. One that is already stored needs no network. */
export async function downloadPackage(
  context: PackageDependencies & TransferDependencies,
  version: PackageVersion,
  controls: TransferControls,
): Promise<ImportResult> {
  const { crypto, fileSystem, stores } = context;
  const storedCopy = stores.packages
    .listRecords()
    .find(
      ({ manifestId, fileHash, pdfPath }) =>
        manifestId === version.packageId && fileHash === version.sha256 && fileSystem.hasFile(pdfPath),
    );
  if (storedCopy) return { packageId: storedCopy.id, outcome: 'identical' };

  const sessionToken = await requireAccountToken(context);
  return importDocument(context, DEFAULT_TITLE, async (path) => {
    await downloadPackageFile(context, { ...controls, version, path, sessionToken });
    const fileHash = await withOpenFile(fileSystem, path, (source) => computeSourceHash(crypto, source));
    if (fileHash !== version.sha256) {
      throw new ApiError('checksumMismatch', `The download has SHA-256 ${fileHash}, not ${version.sha256}`);
    }
  });
}
