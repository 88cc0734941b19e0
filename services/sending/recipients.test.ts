import { storeDraft } from '@/dev/testing/stored-packages';
import { createTestAccount } from '@/dev/testing/test-account';
import { createSignerRecord } from '@/services/packages/draft-layout';
import { deriveStatus } from '@/services/packages/package-status';
import type { PackageRecord, SignerRecord } from '@/types/package.type';

import { getDefaultRecipients, getMailPurpose, listParticipants } from './recipients';

let draftRecord: PackageRecord;

beforeAll(async () => {
  const account = await createTestAccount();
  draftRecord = account.stores.packages.getRecord(await storeDraft(account));
});

function buildRecord(statesByEmail: Record<string, SignerRecord['state']>): PackageRecord {
  const signers = Object.entries(statesByEmail).map(([email, state], index) => ({
    ...createSignerRecord(email, { name: email, email }, index + 1),
    state,
  }));
  const record = { ...draftRecord, ownerEmail: 'owner@x.gov', signers };
  return { ...record, status: deriveStatus(record) };
}

describe('getDefaultRecipients', () => {
  it('selects the next signer', () => {
    const record = buildRecord({ 'a@x.gov': 'signed', 'B@x.gov': 'pending', 'c@x.gov': 'pending' });

    expect(getDefaultRecipients(record)).toEqual(['b@x.gov']);
  });

  it.each(['signed', 'declined'] as const)(
    'selects everyone and the owner once the last signer has %s',
    (state) => {
      const record = buildRecord({ 'a@x.gov': 'signed', 'b@x.gov': state });

      expect(getDefaultRecipients(record)).toEqual(['a@x.gov', 'b@x.gov', 'owner@x.gov']);
    },
  );
});

describe('listParticipants', () => {
  it('lists an owner who signs twice once, at the pending turn', () => {
    const record = buildRecord({ 'owner@x.gov': 'signed', 'Owner@x.gov': 'pending' });

    expect(listParticipants(record)).toMatchObject([{ email: 'owner@x.gov', signer: { order: 2 } }]);
  });
});

describe('getMailPurpose', () => {
  it.each([
    ['a@x.gov', 'sign'],
    ['b@x.gov', 'review'],
  ])('asks %s to %s', (recipient, expectedPurpose) => {
    const record = buildRecord({ 'a@x.gov': 'pending', 'b@x.gov': 'pending' });

    expect(getMailPurpose(record, [recipient])).toBe(expectedPurpose);
  });

  it('does not call a modified package completed', () => {
    const record = { ...buildRecord({ 'a@x.gov': 'signed' }), isModified: true };

    expect(getMailPurpose(record, ['a@x.gov'])).toBe('review');
  });
});
