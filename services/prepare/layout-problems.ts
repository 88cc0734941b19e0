import { isCodedError } from '@/core/coded-error';
import { findLockConflicts } from '@/core/package/lock-order';
import { type DraftLayout, findSignersWithoutSignatureField } from '@/services/packages/draft-layout';
import {
  type LoadedPackage,
  type PackageDependencies,
  withLockedPackage,
} from '@/services/packages/package-content';
import { withPreparedSource } from '@/services/packages/prepared-source';
import type { FieldRecord } from '@/types/package-content.type';
import type { SignerRecord } from '@/types/package.type';

/** The signature of `earlierSigner` locks `field`, which belongs to `laterSigner`. */
export interface OrderConflict {
  kind: 'orderConflict';
  earlierSigner: SignerRecord;
  laterSigner: SignerRecord;
  field: FieldRecord;
}

export type LayoutProblem =
  | OrderConflict
  | { kind: 'missingSignature'; signers: [SignerRecord, ...SignerRecord[]] }
  | { kind: 'fieldRefused'; field: FieldRecord; error: unknown };

function findMissingSignature({ signers, fields }: DraftLayout): LayoutProblem | null {
  const [firstSigner, ...otherSigners] = findSignersWithoutSignatureField(signers, fields);
  return firstSigner ? { kind: 'missingSignature', signers: [firstSigner, ...otherSigners] } : null;
}

export function findOrderConflict({ signers, fields }: DraftLayout): OrderConflict | null {
  for (const { signatureFieldName, lockedFieldName } of findLockConflicts(signers, fields)) {
    const signatureField = fields.find(({ name }) => name === signatureFieldName);
    const field = fields.find(({ name }) => name === lockedFieldName);
    const earlierSigner = signers.find(({ id }) => id === signatureField?.signerId);
    const laterSigner = signers.find(({ id }) => id === field?.signerId);
    if (field && earlierSigner && laterSigner && earlierSigner !== laterSigner) {
      return { kind: 'orderConflict', earlierSigner, laterSigner, field };
    }
  }
  return null;
}

/** Writes the prepare revision in memory, which refuses, for example, a value that does not fit its field. */
async function findRefusedField(
  context: PackageDependencies,
  draft: LoadedPackage,
): Promise<LayoutProblem | null> {
  try {
    return await withPreparedSource(context, draft, () => null);
  } catch (error) {
    const field = draft.content.fields.find(
      ({ name }) => isCodedError(error) && name === error.details.fieldName,
    );
    if (!field) throw error;
    return { kind: 'fieldRefused', field, error };
  }
}

/** Returns the first reason why the stored draft could not be signed or sent. */
export function findLayoutProblem(
  context: PackageDependencies,
  packageId: string,
): Promise<LayoutProblem | null> {
  return withLockedPackage(context, packageId, (draft) => {
    const layout = { signers: draft.record.signers, fields: draft.content.fields };
    return findMissingSignature(layout) ?? findOrderConflict(layout) ?? findRefusedField(context, draft);
  });
}
