import { uint8ArrayToBase64 } from 'uint8array-extras';

import { type ManifestField, MAX_LABEL_LENGTH } from '@/core/package/manifest.schema';
import type { SignatureVerification } from '@/core/package/verification.type';
import type { FormField } from '@/core/pdf/document.type';
import type { FieldRecord, PackageContent, SignatureRecord } from '@/types/package-content.type';
import type { PackageRecord } from '@/types/package.type';

import type { FileInspection } from './inspect-file';

/** What only the signing device knows about a signer's signature. */
export type SignatureOrigin = Pick<SignatureRecord, 'signerId' | 'identityId' | 'method'>;

function indexFields(
  formFields: readonly FormField[],
  manifestFields: readonly ManifestField[],
): FieldRecord[] {
  const manifestFieldsByName = new Map(manifestFields.map((field) => [field.name, field]));
  return formFields.flatMap(({ kind, isRequired, ...formField }): FieldRecord[] => {
    const manifestField = manifestFieldsByName.get(formField.name);
    if (manifestField) return [{ ...formField, ...manifestField, isNew: false }];
    if (kind === 'pushButton' || formField.widgets.length === 0) return [];
    const label = formField.label.slice(0, MAX_LABEL_LENGTH);
    return [{ ...formField, label, type: kind, required: isRequired, signerId: null, isNew: false }];
  });
}

function indexSignature(
  signature: SignatureVerification,
  origins: readonly SignatureOrigin[],
): SignatureRecord {
  const origin = origins.find(({ signerId }) => signerId === signature.signerId);
  return {
    fieldName: signature.fieldName,
    signerId: signature.signerId,
    identityId: origin?.identityId ?? null,
    method: origin?.method ?? null,
    certDer: signature.certificate && uint8ArrayToBase64(signature.certificate.der),
    byteRangeHash: signature.byteRangeHash,
    signedAt: signature.signingTime?.toISOString() ?? null,
    verifyResult: signature.verifyResult,
  };
}

/**
 * Builds the content record for the inspected file. From `previousContent` it keeps what the file does not
 * hold: a draft's layout, and the origins of signatures.
 */
export function indexContent(
  record: Pick<PackageRecord, 'id' | 'isPrepared'>,
  { fileHash, info: { formFields, ...documentInfo }, verification }: FileInspection,
  previousContent: { fields?: FieldRecord[]; signatures?: readonly SignatureOrigin[] } = {},
): PackageContent {
  const fields = record.isPrepared
    ? indexFields(formFields, verification.verifiedPackage?.manifest.fields ?? [])
    : (previousContent.fields ?? indexFields(formFields, []));
  const signatures = verification.signatures.map((signature) =>
    indexSignature(signature, previousContent.signatures ?? []),
  );
  return { ...documentInfo, id: record.id, fileHash, fields, signatures };
}
