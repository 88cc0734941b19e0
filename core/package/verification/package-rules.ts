import type { DocumentSnapshot } from '@/core/package/document-snapshot';
import type { Manifest, ManifestSigner } from '@/core/package/manifest.schema';
import { listPendingSigners } from '@/core/package/signer-progress';
import type { Modification, ModificationKind } from '@/core/package/verification.type';
import { readFieldLabel } from '@/core/pdf/form/field-label';
import { type FieldNode, hasFieldFlag } from '@/core/pdf/form/field-tree';

import type { RevisionStep } from './revision-step.type';

export function mapFieldsToSigners(manifest: Manifest): Map<string, ManifestSigner | undefined> {
  return new Map(
    manifest.fields.map(({ name, signerId }) => [name, manifest.signers.find(({ id }) => id === signerId)]),
  );
}

function isInProgress(manifest: Manifest, { revision, fields }: DocumentSnapshot): boolean {
  return listPendingSigners(manifest, revision, fields).length > 0;
}

/** Only a new package may replace the manifest, and only once the previous package is complete. */
export function mayReplaceManifest(
  currentManifest: Manifest,
  replacement: Manifest | null,
  earlier: DocumentSnapshot,
): boolean {
  return (
    replacement !== null &&
    replacement.packageId !== currentManifest.packageId &&
    !isInProgress(currentManifest, earlier)
  );
}

/** A manifest must describe the revision that adds it, and cannot claim a signature made before it. */
export function checkPrepareRevision(
  manifest: Manifest,
  { fields, signedFields }: DocumentSnapshot,
): Modification[] {
  const availableNames = new Set(fields.map(({ name }) => name));
  for (const { field } of signedFields) availableNames.delete(field.name);
  return manifest.fields.every(({ name }) => availableNames.has(name)) ? [] : [{ kind: 'manifestChanged' }];
}

/** A signer with several signature fields keeps the turn until the next signer signs. */
function isSignerInTurn(manifest: Manifest, signer: ManifestSigner, earlier: DocumentSnapshot): boolean {
  const signersByField = mapFieldsToSigners(manifest);
  return (
    listPendingSigners(manifest, earlier.revision, earlier.fields).every(
      ({ order }) => order >= signer.order,
    ) &&
    earlier.signedFields.every(({ field }) => (signersByField.get(field.name)?.order ?? 0) <= signer.order)
  );
}

function findEditViolation(
  earlierField: FieldNode,
  owner: ManifestSigner | undefined,
  author: ManifestSigner | undefined,
): ModificationKind | null {
  if (!author) return 'unsignedFieldChange';
  if (owner) return owner === author ? null : 'otherSignerFieldChanged';
  return hasFieldFlag(earlierField, 'readOnly') ? 'lockedFieldChanged' : null;
}

/** Until a package is complete, only its signers change fields: in order, and each in a signed revision. */
export function checkPackageRules(manifest: Manifest, step: RevisionStep): Modification[] {
  const { earlier, fieldEdits, addedSignatures } = step;
  if (!isInProgress(manifest, earlier)) return [];
  const signersByField = mapFieldsToSigners(manifest);
  const author = addedSignatures.flatMap(({ field }) => signersByField.get(field.name) ?? [])[0];
  const modifications = fieldEdits.flatMap(({ earlierField, laterField }): Modification[] => {
    const owner = signersByField.get(laterField.name);
    if (!owner && addedSignatures.some(({ field }) => field === laterField)) return [];
    const kind = findEditViolation(earlierField, owner, author);
    return kind ? [{ kind, fieldLabel: readFieldLabel(earlier.revision, earlierField) }] : [];
  });
  if (author && !isSignerInTurn(manifest, author, earlier))
    modifications.unshift({ kind: 'signingOrderViolated' });
  return modifications;
}
