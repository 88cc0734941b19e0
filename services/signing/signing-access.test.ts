import { buildField, buildLayout } from '@/dev/testing/layout-builders';
import type { DocumentFacts } from '@/services/prepare/document-restrictions';
import type { PackageRecord, SignerRecord } from '@/types/package.type';

import { getSigningAccess, type SigningAccess } from './signing-access';

interface AccessOptions {
  /** Of dana and alex, who sign in that order. */
  states?: SignerRecord['state'][];
  record?: Partial<PackageRecord>;
  content?: Partial<DocumentFacts>;
}

function getAccess(userEmail: string, { states = [], record, content }: AccessOptions = {}): SigningAccess {
  const { signers, fields } = buildLayout([buildField('signature', { type: 'signature', signerId: 'dana' })]);
  return getSigningAccess(
    {
      copyKind: null,
      isModified: false,
      isPrepared: true,
      status: 'inProgress',
      signers: signers.map((signer, index) => ({ ...signer, state: states[index] ?? 'pending' })),
      ...record,
    },
    {
      fields,
      permission: 'edit',
      canAddSignatureFields: true,
      hasCalculations: false,
      signatures: [],
      ...content,
    },
    userEmail,
  );
}

it('gives the turn to the next signer, whatever the case of their address', () => {
  expect(getAccess('Dana@Example.gov')).toMatchObject({ kind: 'ownTurn', nextSigner: { id: 'dana' } });
});

it('makes a later signer wait', () => {
  expect(getAccess('alex@example.gov')).toMatchObject({ kind: 'waiting', nextSigner: { id: 'dana' } });
});

it.each(['dana@example.gov', 'reviewer@example.gov'])(
  'leaves %s only the turn of another signer',
  (email) => {
    expect(getAccess(email, { states: ['signed'] })).toMatchObject({
      kind: 'otherSigner',
      nextSigner: { id: 'alex' },
    });
  },
);

it.each<[string, AccessOptions]>([
  ['modified', { states: ['signed', 'signed'], record: { isModified: true } }],
  ['declined', { states: ['declined'], record: { status: 'declined' } }],
  ['completed', { states: ['signed', 'signed'] }],
  ['conflictingCopy', { record: { copyKind: 'diverged' } }],
  ['readOnly', { content: { permission: 'readOnly' } }],
  ['layoutIncomplete', { record: { isPrepared: false } }],
])('refuses with the reason %s', (reason, options) => {
  expect(getAccess('dana@example.gov', options)).toEqual({ kind: 'refused', reason });
});
