import { isSameMinute } from 'date-fns/isSameMinute';

import type { FieldRecord, PackageContent } from '@/types/package-content.type';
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

export function renumberSigners(signers: readonly SignerRecord[]): SignerRecord[] {
  return signers.map((signer, index) => ({ ...signer, order: index + 1 }));
}

export function findSignersWithoutSignatureField(
  signers: readonly SignerRecord[],
  fields: readonly FieldRecord[],
): SignerRecord[] {
  return signers.filter(
    ({ id }) => !fields.some(({ signerId, type }) => signerId === id && type === 'signature'),
  );
}

/** An entry made in Sign hides its field's value, so it is deleted when Prepare later changes that value. */
async function deleteSupersededEntries(
  { stores: { signingDrafts } }: PackageDependencies,
  storedContent: PackageContent,
  fields: readonly FieldRecord[],
): Promise<void> {
  const draft = await signingDrafts.loadRecord(storedContent.id);
  if (!draft) return;
  const storedValues = new Map(storedContent.fields.map(({ name, value }) => [name, value]));
  const changedNames = new Set(
    fields.filter(({ name, value }) => value !== (storedValues.get(name) ?? value)).map(({ name }) => name),
  );
  const values = draft.values.filter(([name]) => !changedNames.has(name));
  if (values.length < draft.values.length) await signingDrafts.saveRecord({ ...draft, values });
}

export function saveDraftLayout(
  context: PackageDependencies,
  packageId: string,
  { signers, fields }: DraftLayout,
): Promise<void> {
  return withLockedPackage(context, packageId, async ({ record, content }) => {
    if (record.isPrepared) throw new LibraryError('layoutFinal', `Package ${packageId} is already prepared`);
    const updatedAt = context.clock.getCurrentTime().toISOString();
    const saveSigners = (storedSigners: SignerRecord[]) =>
      context.stores.packages.saveRecord({ ...record, signers: storedSigners, updatedAt });

    await deleteSupersededEntries(context, content, fields);

    // A removed signer stays stored until the fields are, so no interruption leaves a field without its signer.
    const removedSigners = record.signers.filter(({ id }) => !signers.some((signer) => signer.id === id));
    // Writing the package record sorts the whole Library again, so a run of field edits does it once a minute.
    const isRecordCurrent =
      isSameMinute(record.updatedAt, updatedAt) && JSON.stringify(signers) === JSON.stringify(record.signers);
    if (!isRecordCurrent) await saveSigners(renumberSigners([...signers, ...removedSigners]));
    await context.stores.packageContents.saveRecord({ ...content, fields });
    if (removedSigners.length > 0) await saveSigners(signers);
  });
}
