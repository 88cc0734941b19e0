import type { ByteSource } from '@/core/byte-source';
import { PdfError, readUnlessMalformed } from '@/core/pdf/pdf-error';
import { openPdf } from '@/core/pdf/reader/pdf-file';
import { openReadablePrefix } from '@/core/pdf/recovery/readable-prefix';

import { SignedRangeReader } from './verification/byte-range';
import { hasUnreadableTail, locateSignatures } from './verification/locate-signatures';
import { checkOriginalHash, derivePackageState } from './verification/package-state';
import { readRevisionHistory } from './verification/revision-history';
import { removeDuplicateModifications, verifySignature } from './verification/verify-signature';
import type {
  DocumentVerification,
  Modification,
  SignatureVerification,
  VerifierDependencies,
} from './verification.type';

/**
 * Verifies every signature, every revision after the first signature or manifest, and the package rules.
 * Throws a `PdfError` only when the file cannot be opened and no signature can be located in it.
 */
export async function verifyDocument(
  dependencies: VerifierDependencies,
  source: ByteSource,
): Promise<DocumentVerification> {
  const { crypto } = dependencies;
  const file = readUnlessMalformed(() => openPdf(crypto, source)) ?? openReadablePrefix(crypto, source);
  const history = readRevisionHistory(file?.revisions ?? []);
  const lastRecord = history.at(-1);
  const locatedSignatures = locateSignatures(source, history);
  if (!lastRecord && locatedSignatures.length === 0) {
    throw new PdfError('malformedPdf', 'the file has no readable revision and no signature');
  }

  const isDamaged = lastRecord?.baseline && hasUnreadableTail(source, history);
  const structureModifications: Modification[] = isDamaged ? [{ kind: 'structureDamaged' }] : [];
  const signatureDependencies = { ...dependencies, rangeReader: new SignedRangeReader(crypto, source) };
  const signatures: SignatureVerification[] = [];
  for (const locatedSignature of locatedSignatures) {
    const modifications = locatedSignature.modifications.concat(structureModifications);
    const previousSigningTime = signatures.at(-1)?.signingTime ?? null;
    signatures.push(
      await verifySignature(
        signatureDependencies,
        { ...locatedSignature, modifications },
        previousSigningTime,
      ),
    );
  }

  const verifiedPackage = lastRecord?.preparedPackage
    ? derivePackageState(source, lastRecord.preparedPackage, lastRecord.snapshot, signatures)
    : null;
  const modifications = [...signatures, ...history]
    .flatMap((findings) => findings.modifications)
    .concat(
      structureModifications,
      verifiedPackage ? checkOriginalHash(crypto, source, verifiedPackage) : [],
    );
  return { signatures, modifications: removeDuplicateModifications(modifications), verifiedPackage };
}
