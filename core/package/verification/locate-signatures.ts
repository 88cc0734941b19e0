import { type ByteSource, readChunks } from '@/core/byte-source';
import type { Modification, SignatureVerification } from '@/core/package/verification.type';
import { allocateUniqueName } from '@/core/pdf/form/field-tree';
import type { PdfSignature } from '@/core/pdf/form/signature-fields';
import { PdfError, readUnlessMalformed } from '@/core/pdf/pdf-error';
import { decodeLatin1 } from '@/core/pdf/reader/latin1';
import { scanSignatures } from '@/core/pdf/recovery/signature-scan';

import { readSignedRange, type SignedRange } from './byte-range';
import { mapFieldsToSigners } from './package-rules';
import type { RevisionRecord } from './revision-history';

const MAX_SIGNATURE_COUNT = 500;
/** How much of the end of a readable file is searched for a signature that no field refers to. */
const TAIL_SCAN_SIZE_BYTES = 1024 * 1024;
const UNREFERENCED_SIGNATURE_NAME = 'Signature';

/** A signature, and what the rest of the file says about it. */
export interface LocatedSignature extends Pick<
  SignatureVerification,
  'fieldName' | 'signerId' | 'signedByteCount' | 'modifications' | 'laterFieldChanges'
> {
  signature: PdfSignature;
  /** Null when the signature does not cover exactly the revision that adds it. */
  signedRange: SignedRange | null;
}

function isWhitespace(source: ByteSource, startOffset: number, endOffset: number): boolean {
  for (const chunk of readChunks(source, startOffset, endOffset)) {
    if (/[^\s\0]/.test(decodeLatin1(chunk))) return false;
  }
  return true;
}

function endsWithRevision(
  source: ByteSource,
  endOffset: number,
  { snapshot: { revision } }: RevisionRecord,
): boolean {
  return endOffset >= revision.endOffset && isWhitespace(source, revision.endOffset, endOffset);
}

/** Whether some bytes belong to no readable revision. A viewer may still find objects in them. */
export function hasUnreadableTail(source: ByteSource, history: readonly RevisionRecord[]): boolean {
  const lastRecord = history.at(-1);
  return !lastRecord || !endsWithRevision(source, source.size, lastRecord);
}

function locateInRevision(
  source: ByteSource,
  history: readonly RevisionRecord[],
  record: RevisionRecord,
): LocatedSignature[] {
  const { preparedPackage, addedSignatures } = record;
  const recordIndex = history.indexOf(record);
  // A signature is affected by every later revision, and by a violation at any point in its own package.
  const modifications = history
    .filter(
      (other, index) => index > recordIndex || (preparedPackage && other.preparedPackage === preparedPackage),
    )
    .flatMap((other) => other.modifications);
  const laterFieldChanges = history.slice(recordIndex + 1).flatMap(({ fieldChanges }) => fieldChanges);
  const isInCurrentPackage = preparedPackage !== null && preparedPackage === history.at(-1)?.preparedPackage;
  const signersByField = isInCurrentPackage ? mapFieldsToSigners(preparedPackage.manifest) : null;

  return addedSignatures.map(({ field, signature }) => {
    const range = readSignedRange(source, signature);
    const signedRange = range && endsWithRevision(source, range.endOffset, record) ? range : null;
    return {
      signature,
      signedRange,
      fieldName: field.name,
      signerId: signersByField?.get(field.name)?.id ?? null,
      signedByteCount: signedRange?.endOffset ?? record.snapshot.revision.endOffset,
      modifications,
      laterFieldChanges,
    };
  });
}

/** Includes the range of the usage-rights signature, which belongs to no signer. */
function listKnownByteRanges({ addedSignatures, snapshot: { revision } }: RevisionRecord): number[][] {
  const usageRightsRange = readUnlessMalformed(() => {
    const usageRights = revision.getDictionary(revision.getDictionary(revision.catalog, 'Perms'), 'UR3');
    return revision.getNumbers(usageRights, 'ByteRange');
  });
  return [usageRightsRange ?? [], ...addedSignatures.map(({ signature }) => signature.byteRange)];
}

/** Finds the signatures that damage or a bypassed revision has cut off from their fields. */
function locateUnreferenced(source: ByteSource, history: readonly RevisionRecord[]): LocatedSignature[] {
  const knownRanges = new Set(history.flatMap(listKnownByteRanges).map((byteRange) => byteRange.join()));
  const isDamaged = hasUnreadableTail(source, history);
  const modification: Modification = { kind: isDamaged ? 'structureDamaged' : 'signatureRemoved' };
  const readableByteCount = history.at(-1)?.snapshot.revision.endOffset ?? 0;
  return scanSignatures(source, Math.max(0, readableByteCount - TAIL_SCAN_SIZE_BYTES))
    .filter(({ byteRange }) => !knownRanges.has(byteRange.join()))
    .flatMap((signature) => {
      const signedRange = readSignedRange(source, signature);
      // A rewritten file can keep a dictionary that signed the bytes of another file.
      if (!signedRange && !isDamaged) return [];
      // Some software omits its field from the form. The digest alone decides if nothing follows the signature.
      const coversFile = !isDamaged && signedRange?.endOffset === source.size;
      return {
        signature,
        signedRange,
        fieldName: UNREFERENCED_SIGNATURE_NAME,
        signerId: null,
        signedByteCount: signedRange?.endOffset ?? source.size,
        modifications: coversFile ? [] : [modification],
        laterFieldChanges: [],
      };
    });
}

/** Returns every signature that any revision has held, oldest first, under unique field names. */
export function locateSignatures(source: ByteSource, history: readonly RevisionRecord[]): LocatedSignature[] {
  const signedRecords = history.filter(({ addedSignatures }) => addedSignatures.length > 0);
  const signatureCount = signedRecords.flatMap(({ addedSignatures }) => addedSignatures).length;
  if (signatureCount > MAX_SIGNATURE_COUNT) {
    throw new PdfError('malformedPdf', `signature count ${signatureCount} exceeds ${MAX_SIGNATURE_COUNT}`);
  }
  const nameUseCounts = new Map<string, number>();
  return signedRecords
    .flatMap((record) => locateInRevision(source, history, record))
    .concat(locateUnreferenced(source, history))
    .map((locatedSignature) => ({
      ...locatedSignature,
      fieldName: allocateUniqueName(nameUseCounts, locatedSignature.fieldName),
    }))
    .sort((first, second) => first.signedByteCount - second.signedByteCount);
}
