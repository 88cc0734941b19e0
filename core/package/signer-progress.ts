import type { FieldNode } from '@/core/pdf/form/field-tree';
import { readSignedFields } from '@/core/pdf/form/signature-fields';
import type { ObjectReader } from '@/core/pdf/reader/object-reader';

import type { Manifest, ManifestSigner } from './manifest.schema';

/** Returns the signers who have signed none of their signature fields, or not every required one. */
export function listPendingSigners(
  manifest: Manifest,
  reader: ObjectReader,
  fields: readonly FieldNode[],
): ManifestSigner[] {
  const signatureFieldNames = new Set(
    fields.filter(({ kind }) => kind === 'signature').map(({ name }) => name),
  );
  const signedFieldNames = new Set(
    readSignedFields(reader, fields)
      .filter(({ signature }) => !signature.isDocumentTimestamp)
      .map(({ field }) => field.name),
  );
  const signatureFields = manifest.fields.filter(({ name }) => signatureFieldNames.has(name));
  return manifest.signers.filter((signer) => {
    const ownFields = signatureFields.filter(({ signerId }) => signerId === signer.id);
    const unsignedFields = ownFields.filter(({ name }) => !signedFieldNames.has(name));
    return unsignedFields.length === ownFields.length || unsignedFields.some(({ required }) => required);
  });
}

/** Returns null when the package is complete. */
export function findNextSigner(
  manifest: Manifest,
  reader: ObjectReader,
  fields: readonly FieldNode[],
): ManifestSigner | null {
  return listPendingSigners(manifest, reader, fields)[0] ?? null;
}
