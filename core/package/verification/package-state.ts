import { type ByteSource, truncateSource } from '@/core/byte-source';
import type { CryptoProvider } from '@/core/crypto-provider.type';
import { computeSourceHash } from '@/core/digest';
import type { DocumentSnapshot } from '@/core/package/document-snapshot';
import { readDecline } from '@/core/package/package-entries';
import { listPendingSigners } from '@/core/package/signer-progress';
import type {
  Modification,
  SignatureVerification,
  VerifiedPackage,
  VerifiedSigner,
} from '@/core/package/verification.type';
import { readUnlessMalformed } from '@/core/pdf/pdf-error';
import { findObjectHeader } from '@/core/pdf/recovery/object-scan';

import type { PreparedPackage } from './revision-history';

/** The original may have bytes after its `%%EOF`. A prepare revision is one line break, then its objects. */
function findOriginalByteCount(source: ByteSource, { prepareRevision: { layout } }: PreparedPackage): number {
  const firstObject = layout.previous && findObjectHeader(source, layout.previous.endOffset);
  return firstObject ? firstObject.offset - '\n'.length : layout.endOffset;
}

/** Derives the signers' states from the last readable revision. */
export function derivePackageState(
  source: ByteSource,
  preparedPackage: PreparedPackage,
  { revision, fields }: DocumentSnapshot,
  signatures: readonly SignatureVerification[],
): VerifiedPackage {
  const { manifest } = preparedPackage;
  const pendingSigners = listPendingSigners(manifest, revision, fields);
  const statedDecline = readUnlessMalformed(() => readDecline(revision));
  const namesNextSigner =
    statedDecline?.packageId === manifest.packageId && statedDecline.signerId === pendingSigners[0]?.id;
  const decline = namesNextSigner ? statedDecline : null;

  const signers = manifest.signers.map((signer): VerifiedSigner => {
    if (pendingSigners.includes(signer)) {
      return { ...signer, state: decline?.signerId === signer.id ? 'declined' : 'pending', signedAt: null };
    }
    const signedAt = signatures.find(({ signerId }) => signerId === signer.id)?.signingTime ?? null;
    return { ...signer, state: 'signed', signedAt };
  });
  return { manifest, originalByteCount: findOriginalByteCount(source, preparedPackage), signers, decline };
}

/** Until the first signature covers the original, only the manifest's hash reveals a change to it. */
export function checkOriginalHash(
  crypto: CryptoProvider,
  source: ByteSource,
  { manifest, originalByteCount, signers }: VerifiedPackage,
): Modification[] {
  if (signers.some(({ state }) => state === 'signed')) return [];
  const originalHash = computeSourceHash(crypto, truncateSource(source, originalByteCount));
  return originalHash === manifest.originalHash.toLowerCase() ? [] : [{ kind: 'unexplainedChange' }];
}
