import { createSystemAccessRequest } from '@/dev/samples/system-access-request';
import {
  buildTamperedPackage,
  seedDivergedCopy,
  seedOwnPackage,
  seedReceivedPackage,
} from '@/dev/testing/seed-library';
import { REQUESTER, seedAccessRequest } from '@/dev/testing/seed-signing';
import { buildReadOnlyForm } from '@/dev/testing/signed-form';
import { receiveBytes } from '@/dev/testing/stored-packages';
import { createTestAccount, createTestUser, type TestAccount } from '@/dev/testing/test-account';
import { withLockedPackage } from '@/services/packages/package-content';

import { getPrimaryAction, listCommonActions, listMenuActions } from './package-actions';

const user = createTestUser('Dana Whitfield');

async function importFile(account: TestAccount, file: Promise<Uint8Array>): Promise<string> {
  return (await receiveBytes(account, await file)).packageId;
}

const SEEDS = {
  emptyDraft: (account) => importFile(account, createSystemAccessRequest()),
  completeDraft: (account) => seedAccessRequest(account),
  ownTurn: (account) => seedReceivedPackage(account, { signers: ['me'] }),
  laterTurn: (account) => seedReceivedPackage(account, { signers: [REQUESTER, 'me'] }),
  signedUnsent: (account) => seedOwnPackage(account, { signers: ['me', REQUESTER], signatures: [{}] }),
  reviewed: (account) => seedReceivedPackage(account, { signers: [REQUESTER] }),
  completedAlone: (account) => seedOwnPackage(account, { signers: ['me'], signatures: [{}] }),
  declinedUnsent: (account) =>
    seedOwnPackage(account, { signers: ['me', REQUESTER], declineReason: 'Wrong form' }),
  divergedCopy: async (account) => (await seedDivergedCopy(account)).copyId,
  modified: (account) => importFile(account, buildTamperedPackage(account)),
  readOnly: (account) => importFile(account, buildReadOnlyForm()),
} satisfies Record<string, (account: TestAccount) => Promise<string>>;

async function loadSeededPackage(stateName: keyof typeof SEEDS) {
  const account = await createTestAccount({ user });
  return withLockedPackage(account, await SEEDS[stateName](account), (loadedPackage) => loadedPackage);
}

describe('getPrimaryAction', () => {
  it.each([
    ['emptyDraft', { action: 'prepare' }],
    ['completeDraft', { action: 'sign' }],
    ['ownTurn', { action: 'sign' }],
    ['laterTurn', { action: 'sign', blockReason: 'waiting' }],
    ['signedUnsent', { action: 'send' }],
    ['reviewed', { action: 'signAs' }],
    ['completedAlone', { action: 'export' }],
    ['declinedUnsent', { action: 'send' }],
    ['divergedCopy', { action: 'promoteCopy' }],
    ['modified', { action: 'sign', blockReason: 'modified' }],
    ['readOnly', { action: 'sign', blockReason: 'readOnly' }],
  ] as const)('for %s returns %j', async (stateName, expected) => {
    expect(getPrimaryAction(await loadSeededPackage(stateName), user.email)).toEqual(expected);
  });
});

describe('listMenuActions', () => {
  it.each([
    ['completeDraft', ['editFields']],
    ['ownTurn', []],
    ['laterTurn', ['signAs']],
    ['completedAlone', ['requestSignatures']],
    ['modified', []],
    ['readOnly', []],
  ] as const)('for %s returns %j', async (stateName, expected) => {
    expect(listMenuActions(await loadSeededPackage(stateName), user.email)).toEqual(expected);
  });
});

describe('listCommonActions', () => {
  it('keeps Send for a modified package', async () => {
    expect(listCommonActions(await loadSeededPackage('modified'))).toEqual(['verify', 'send', 'export']);
  });

  it('omits Send for a read-only file, which has no signers to receive it', async () => {
    expect(listCommonActions(await loadSeededPackage('readOnly'))).toEqual(['verify', 'export']);
  });
});
