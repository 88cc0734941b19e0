import { concatUint8Arrays } from 'uint8array-extras';

import type { ByteSource } from '@/core/byte-source';
import { withOpenFile, withTemporaryPath } from '@/services/files/account-files';
import type { PackageRecord } from '@/types/package.type';

import { commitVersion } from './commit-version';
import { indexContent, type SignatureOrigin } from './index-content';
import { inspectFile } from './inspect-file';
import { LibraryError } from './library-error';
import type { LoadedPackage, PackageDependencies } from './package-content';
import { withPreparedSource } from './prepared-source';

interface AppendOptions {
  /** Returns the revisions that follow the prepare revision. */
  createRevisions?: (preparedSource: ByteSource) => Uint8Array | Promise<Uint8Array>;
  signatureOrigin?: SignatureOrigin;
}

/**
 * Appends a draft's prepare revision and the result of `createRevisions` to a copy of the package's file,
 * verifies the copy, and commits it. The caller holds the package's lock.
 */
export function appendRevisions(
  context: PackageDependencies,
  loadedPackage: LoadedPackage,
  { createRevisions = () => new Uint8Array(), signatureOrigin }: AppendOptions = {},
): Promise<PackageRecord> {
  const { fileSystem } = context;
  const { record, content } = loadedPackage;
  return withTemporaryPath(context, async (temporaryPath) => {
    // The copy runs on a native thread while this one hashes the file.
    const pendingCopy = fileSystem.copyFile(record.pdfPath, temporaryPath);
    const pendingBytes = withPreparedSource(context, loadedPackage, async (preparedSource) => {
      const prepareRevision = preparedSource.readRange(
        record.fileSize,
        preparedSource.size - record.fileSize,
      );
      return concatUint8Arrays([prepareRevision, await createRevisions(preparedSource)]);
    });
    // A failure of one must not delete the temporary file while the other still runs.
    await Promise.allSettled([pendingCopy, pendingBytes]);
    await pendingCopy;
    await fileSystem.appendToFile(temporaryPath, await pendingBytes);

    const inspection = await withOpenFile(fileSystem, temporaryPath, (source) =>
      inspectFile(context, source),
    );
    if (inspection.isModified) {
      const modificationKinds = inspection.verification.modifications.map(({ kind }) => kind).join(', ');
      throw new LibraryError(
        'revisionNotVerified',
        `The new revision verifies as modified: ${modificationKinds}`,
      );
    }
    const signatures = signatureOrigin ? [signatureOrigin, ...content.signatures] : content.signatures;
    const metadata = { ...record, isPrepared: true };
    return commitVersion(
      context,
      { temporaryPath, inspection },
      metadata,
      indexContent(metadata, inspection, { signatures }),
    );
  });
}
