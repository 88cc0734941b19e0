import type { FieldNode } from '@/core/pdf/form/field-tree';
import type { PdfRevision } from '@/core/pdf/reader/pdf-revision';

import type { Manifest } from './manifest.schema';
import { readDecline, readManifest } from './package-entries';
import { PackageError } from './package-error';
import { listPendingSigners } from './signer-progress';

/** Returns the package's manifest. Throws unless `signerId` is next to sign or decline it. */
export function readManifestForSigner(
  revision: PdfRevision,
  fields: readonly FieldNode[],
  signerId: string,
): Manifest {
  const manifest = readManifest(revision);
  const pendingSigners = manifest ? listPendingSigners(manifest, revision, fields) : [];
  const [nextSigner] = pendingSigners;
  if (!manifest || !nextSigner || !pendingSigners.some(({ id }) => id === signerId)) {
    throw new PackageError('signerNotPending', `signerId ${signerId} is not a pending signer`);
  }
  const decline = readDecline(revision);
  if (decline?.packageId === manifest.packageId && decline.signerId === nextSigner.id) {
    throw new PackageError('packageDeclined', `Signer ${decline.signerId} declined the package`);
  }
  if (nextSigner.id !== signerId) {
    throw new PackageError('signerOutOfOrder', `Signer ${nextSigner.id} precedes signerId ${signerId}`, {
      details: { signerName: nextSigner.name },
    });
  }
  return manifest;
}
