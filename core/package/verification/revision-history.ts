import { diffRevisions } from '@/core/package/diff/diff-revisions';
import { type DocumentSnapshot, readSnapshot } from '@/core/package/document-snapshot';
import type { Manifest } from '@/core/package/manifest.schema';
import { MANIFEST_KEY, readInfoText, readManifest } from '@/core/package/package-entries';
import type { FieldChange, Modification } from '@/core/package/verification.type';
import type { SignedField } from '@/core/pdf/form/signature-fields';
import { readUnlessMalformed } from '@/core/pdf/pdf-error';
import type { PdfRevision } from '@/core/pdf/reader/pdf-revision';

import { describeFieldChanges } from './field-changes';
import { checkPackageRules, checkPrepareRevision, mayReplaceManifest } from './package-rules';

export interface PreparedPackage {
  manifest: Manifest;
  prepareRevision: PdfRevision;
}

interface RevisionFindings {
  modifications: Modification[];
  fieldChanges: FieldChange[];
  /** The package to which the revision belongs. A forbidden change of the manifest does not replace it. */
  preparedPackage: PreparedPackage | null;
}

export interface RevisionRecord extends RevisionFindings {
  snapshot: DocumentSnapshot;
  /** Document timestamps are not listed. */
  addedSignatures: SignedField[];
  /** The first revision with a signature or a package, which restricts those after it. Null until there is one. */
  baseline: DocumentSnapshot | null;
}

function getSignatureKey({ field, signature }: SignedField): string {
  return `${field.reference.tag} ${signature.byteRange.join()}`;
}

function listAddedSignatures(earlier: DocumentSnapshot | undefined, later: DocumentSnapshot): SignedField[] {
  const earlierKeys = new Set(earlier?.signedFields.map(getSignatureKey));
  return later.signedFields.filter(
    (signedField) =>
      !signedField.signature.isDocumentTimestamp && !earlierKeys.has(getSignatureKey(signedField)),
  );
}

function checkManifest(
  previousRecord: RevisionRecord | undefined,
  later: DocumentSnapshot,
): Omit<RevisionFindings, 'fieldChanges'> {
  const readText = ({ revision }: DocumentSnapshot) => readInfoText(revision, MANIFEST_KEY);
  if (previousRecord?.preparedPackage && readText(previousRecord.snapshot) === readText(later)) {
    return { preparedPackage: previousRecord.preparedPackage, modifications: [] };
  }
  const manifest = readManifest(later.revision);
  if (
    previousRecord?.preparedPackage &&
    !mayReplaceManifest(previousRecord.preparedPackage.manifest, manifest, previousRecord.snapshot)
  ) {
    return { preparedPackage: previousRecord.preparedPackage, modifications: [{ kind: 'manifestChanged' }] };
  }
  if (!manifest) return { preparedPackage: null, modifications: [] };
  const preparedPackage = { manifest, prepareRevision: later.revision };
  return { preparedPackage, modifications: checkPrepareRevision(manifest, later) };
}

function checkRevision(
  previousRecord: RevisionRecord | undefined,
  later: DocumentSnapshot,
  addedSignatures: SignedField[],
): RevisionFindings {
  const manifestFindings = checkManifest(previousRecord, later);
  if (!previousRecord?.baseline) return { ...manifestFindings, fieldChanges: [] };
  const { modifications, fieldEdits } = diffRevisions(
    previousRecord.baseline,
    previousRecord.snapshot,
    later,
  );
  const step = { earlier: previousRecord.snapshot, later, fieldEdits, addedSignatures };
  const manifest = previousRecord.preparedPackage?.manifest;
  return {
    preparedPackage: manifestFindings.preparedPackage,
    modifications: modifications.concat(
      manifestFindings.modifications,
      manifest ? checkPackageRules(manifest, step) : [],
    ),
    fieldChanges: describeFieldChanges(step, manifest),
  };
}

/**
 * Checks each revision against the one before it, and stops at the first unreadable revision that follows a
 * protected one. An unreadable revision before that is harmless: a later save corrected it.
 */
export function readRevisionHistory(revisions: readonly PdfRevision[]): RevisionRecord[] {
  const records: RevisionRecord[] = [];
  for (const revision of revisions) {
    const previousRecord = records.at(-1);
    const snapshot = readUnlessMalformed(() => readSnapshot(revision));
    if (!snapshot && previousRecord?.baseline) break;
    if (!snapshot) continue;
    const addedSignatures = listAddedSignatures(previousRecord?.snapshot, snapshot);
    const findings = readUnlessMalformed(() => checkRevision(previousRecord, snapshot, addedSignatures)) ?? {
      preparedPackage: previousRecord?.preparedPackage ?? null,
      modifications: previousRecord?.baseline ? [{ kind: 'structureDamaged' }] : [],
      fieldChanges: [],
    };
    const isProtected = addedSignatures.length > 0 || findings.preparedPackage !== null;
    const baseline = previousRecord?.baseline ?? (isProtected ? snapshot : null);
    records.push({ ...findings, snapshot, addedSignatures, baseline });
  }
  return records;
}
