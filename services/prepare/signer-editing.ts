import { createSignerRecord, type DraftLayout, renumberSigners } from '@/services/packages/draft-layout';
import type { SignerRecord } from '@/types/package.type';

import { withSigner } from './field-assignment';

export type Person = Pick<SignerRecord, 'name' | 'email'>;

export function addSigner(layout: DraftLayout, signerId: string, person: Person): DraftLayout {
  return {
    ...layout,
    signers: [...layout.signers, createSignerRecord(signerId, person, layout.signers.length + 1)],
  };
}

export function updateSigner(layout: DraftLayout, signerId: string, { name, email }: Person): DraftLayout {
  return {
    ...layout,
    signers: layout.signers.map((signer) => (signer.id === signerId ? { ...signer, name, email } : signer)),
  };
}

/** Deletes the fields placed for the signer, and unassigns the form's own. The only signer stays. */
export function removeSigner(layout: DraftLayout, signerId: string): DraftLayout {
  if (layout.signers.length === 1) return layout;
  return {
    signers: renumberSigners(layout.signers.filter(({ id }) => id !== signerId)),
    fields: layout.fields.flatMap((field) => {
      if (field.signerId !== signerId) return [field];
      return field.isNew ? [] : [withSigner(field, null)];
    }),
  };
}

export function moveSigner(layout: DraftLayout, signerId: string, targetIndex: number): DraftLayout {
  const movedSigner = layout.signers.find(({ id }) => id === signerId);
  if (!movedSigner || layout.signers[targetIndex] === movedSigner) return layout;
  const signers = layout.signers.filter((signer) => signer !== movedSigner);
  signers.splice(targetIndex, 0, movedSigner);
  return { ...layout, signers: renumberSigners(signers) };
}
