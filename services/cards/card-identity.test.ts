import { TEST_PAIRING_CODE } from '@/dev/fakes/card/card-profiles';
import { createTestAccount } from '@/dev/testing/test-account';
import { addTestCardIdentity, createTestCard, type TestCardOptions } from '@/dev/testing/test-card';

import { getRecommendedIdentity, readCardCandidates, savePairingCode } from './card-identity';

async function readCandidates(options: TestCardOptions = {}) {
  return readCardCandidates(
    await createTestAccount(),
    createTestCard(options).access,
    (cardKind) => cardKind,
  );
}

it('recommends the signature certificate, under the name of a person', async () => {
  const identity = getRecommendedIdentity(await readCandidates());

  expect(identity).toMatchObject({
    type: 'card',
    keyRef: '9C',
    label: 'cac',
    holderName: 'Dana R. Whitfield',
  });
});

it('refuses only the encryption certificate', async () => {
  const refusalCodes = (await readCandidates()).map(({ slot, refusal }) => [slot, refusal?.code]);

  expect(Object.fromEntries(refusalCodes)).toEqual({ '9D': 'certificateCannotSign' });
});

it.each([
  ['expiredCac', 'certificateExpired'],
  ['futureCac', 'certificateNotYetValid'],
] as const)('has no recommendation for the %s profile', async (cardProfileName, code) => {
  await expect(readCandidates({ cardProfileName }).then(getRecommendedIdentity)).rejects.toMatchObject({
    code,
  });
});

it('remembers the pairing code of a card that was added over NFC', async () => {
  const identity = getRecommendedIdentity(
    await readCandidates({ cardProfileName: 'piv', transportKind: 'nfc' }),
  );

  expect(identity.contactless?.pairingCode).toBe(TEST_PAIRING_CODE);
});

it('keeps the pinned CVC when it saves a pairing code', async () => {
  const account = await createTestAccount();
  const { identity } = await addTestCardIdentity(account, { cardProfileName: 'piv' });

  await savePairingCode(account, identity.id, '87654321');

  const { contactless } = account.stores.identities.getRecord(identity.id);
  expect(contactless).toEqual({ cvcHash: identity.contactless?.cvcHash, pairingCode: '87654321' });
});
