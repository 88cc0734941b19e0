import type { FieldRecord } from '@/types/package-content.type';
import type { SignerRecord } from '@/types/package.type';

import { LibraryError } from './library-error';
import { type PackageDependencies, withLockedPackage } from './package-content';

export interface DraftLayout {
  /** In signing order. */
  signers: SignerRecord[];
  fields: FieldRecord[];
}

export function createSignerRecord(
  id: string,
  person: { name: string; email: string },
  order: number,
): SignerRecord {
  return {
    id,
    name: person.name,
    email: person.email,
    order,
    state: 'pending',
    signedAt: null,
    certificateName: null,
    certificateWarning: null,
  };
}

export function findSignersWithoutSignatureField(
  signers: readonly SignerRecord[],
  fields: readonly FieldRecord[],
): SignerRecord[] {
  return signers.filter(
    ({ id }) => !fields.some(({ signerId, type }) => signerId === id && type === 'signature'),
  );
}

export function saveDraftLayout(
  context: PackageDependencies,
  packageId: string,
  { signers, fields }: DraftLayout,
): Promise<void> {
  return withLockedPackage(context, packageId, async ({ record, content }) => {
    if (record.isPrepared) throw new LibraryError('layoutFinal', `Package ${packageId} is already prepared`);
    const updatedAt = context.clock.getCurrentTime().toISOString();
    const saveSigners = () => context.stores.packages.saveRecord({ ...record, signers, updatedAt });
    const saveFields = () => context.stores.packageContents.saveRecord({ ...content, fields });

    // The order keeps every stored field's signer stored, should the app stop between the two writes.
    const isSignerRemoved = signers.length < record.signers.length;
    await (isSignerRemoved ? saveFields().then(saveSigners) : saveSigners().then(saveFields));
  });
}
