import { TEST_MARK } from '@/dev/testing/package-builder';
import { signAsNextSigner, storeDraft } from '@/dev/testing/stored-packages';
import { createTestAccount, restartTestAccount, type TestAccount } from '@/dev/testing/test-account';
import { deletePackage } from '@/services/packages/delete-package';
import { declinePackage } from '@/services/packages/sign-package';

import { restoreSigningDraft, saveSigningDraft } from './draft-storage';
import type { SigningTurn } from './signing-access';
import { EMPTY_DRAFT, type SigningDraft } from './signing-draft';

const draft: SigningDraft = {
  values: new Map([['__proto__', 'Nguyễn']]),
  marks: new Map(['first', 'second'].map((name) => [name, { mark: TEST_MARK, method: 'drawn' }])),
};

let account: TestAccount;
let packageId: string;
let turn: SigningTurn;

async function loadAfterRestart() {
  return (await restartTestAccount(account)).stores.signingDrafts.loadRecord(packageId);
}

beforeEach(async () => {
  account = await createTestAccount();
  packageId = await storeDraft(account, ['Alex Kim', 'Sam Lee']);
  const [signer] = account.stores.packages.getRecord(packageId).signers;
  if (!signer) throw new Error(`Package ${packageId} has no signer`);
  turn = { signer, isGuest: false };
  await saveSigningDraft(account, packageId, turn, draft);
});

it('restores values and marks after a restart', async () => {
  expect(restoreSigningDraft(await loadAfterRestart(), turn)).toEqual(draft);
});

it('stores a mark once for all of its fields', async () => {
  expect((await loadAfterRestart())?.marks).toHaveLength(1);
});

it('does not store the marks of a guest', async () => {
  await saveSigningDraft(account, packageId, { ...turn, isGuest: true }, draft);

  expect((await loadAfterRestart())?.marks).toEqual([]);
});

it('does not give the marks of the user to a guest', async () => {
  expect(restoreSigningDraft(await loadAfterRestart(), { ...turn, isGuest: true }).marks.size).toBe(0);
});

it('ignores the draft of another signer', async () => {
  const otherTurn = { ...turn, signer: { ...turn.signer, id: 'other' } };

  expect(restoreSigningDraft(await loadAfterRestart(), otherTurn)).toBe(EMPTY_DRAFT);
});

it.each([
  ['signing', () => signAsNextSigner(account, packageId)],
  ['declining', () => declinePackage(account, { packageId, signerId: turn.signer.id, reason: 'No' })],
  ['deleting the package', () => deletePackage(account, packageId)],
])('deletes the draft on %s', async (_name, endTurn) => {
  await endTurn();

  expect(await account.stores.signingDrafts.listStoredIds()).toEqual([]);
});

it('deletes an orphaned draft at start-up', async () => {
  await account.stores.packages.deleteRecord(packageId);

  expect(await loadAfterRestart()).toBeUndefined();
});

it('ignores a save that arrives after signing', async () => {
  await signAsNextSigner(account, packageId);

  await saveSigningDraft(account, packageId, turn, draft);

  expect(await loadAfterRestart()).toBeUndefined();
});
