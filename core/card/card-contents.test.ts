import { nodeCrypto } from '@/dev/fakes/node-crypto';
import { createTestCard, replaceCertificateObject, type TestCardOptions } from '@/dev/testing/test-card';

import { readCardContents } from './card-contents';
import { CERTIFICATE_TAG, KEY_SLOTS, OBJECT_TAG } from './piv-objects';

const PIV_OVER_NFC: TestCardOptions = { cardProfileName: 'piv', transportKind: 'nfc' };

const TRUNCATED_CERTIFICATE = Uint8Array.of(0x30, 0x82, 0x01);

const readTestCard = (options: TestCardOptions) =>
  readCardContents(nodeCrypto, createTestCard(options).access);

/** Returns access to a card on which one data object is that of another card. */
async function createAlteredCard(options: TestCardOptions, objectTag: number) {
  const { card, access } = createTestCard(options);
  const other = await createTestCard({ cardProfileName: 'pivEc' }).card.loadPersonalization();
  (await card.loadPersonalization()).dataObjects.set(
    objectTag,
    other.dataObjects.get(objectTag) ?? new Uint8Array(),
  );
  return access;
}

it('reads the gzipped certificates of a CAC, the signature certificate first', async () => {
  const { certificates } = await readTestCard({ cardProfileName: 'cac' });

  expect(certificates.map(({ slot, certificate }) => [slot, certificate.keyUsages])).toEqual([
    ['9C', ['digitalSignature', 'nonRepudiation']],
    ['9A', ['digitalSignature']],
    ['9D', ['keyEncipherment']],
  ]);
});

it('reports a card without certificates', async () => {
  const { card, access } = createTestCard();
  const { dataObjects } = await card.loadPersonalization();
  for (const tag of Object.values(CERTIFICATE_TAG)) dataObjects.delete(tag);

  await expect(readCardContents(nodeCrypto, access)).rejects.toMatchObject({
    code: 'cardCertificateMissing',
  });
});

it('reads the other certificates when one is damaged', async () => {
  const { card, access } = createTestCard();
  await replaceCertificateObject(card, CERTIFICATE_TAG['9D'], TRUNCATED_CERTIFICATE);

  const { certificates } = await readCardContents(nodeCrypto, access);

  expect(certificates.map(({ slot }) => slot)).toEqual(['9C', '9A']);
});

it('reports the damage when no certificate is readable', async () => {
  const { card, access } = createTestCard();
  for (const slot of KEY_SLOTS)
    await replaceCertificateObject(card, CERTIFICATE_TAG[slot], TRUNCATED_CERTIFICATE);

  await expect(readCardContents(nodeCrypto, access)).rejects.toMatchObject({ code: 'malformedAsn1' });
});

it('asks for a reader when a CAC is tapped', async () => {
  await expect(readTestCard({ transportKind: 'nfc' })).rejects.toMatchObject({
    code: 'contactReaderRequired',
  });
});

it('pins the same CVC in a reader and over NFC', async () => {
  const { cvcHash } = await readTestCard({ cardProfileName: 'piv' });

  expect(cvcHash).toHaveLength(64);
  expect(await readTestCard(PIV_OVER_NFC)).toMatchObject({ cvcHash });
});

it.each([
  [null, 'pairingCodeRequired'],
  ['00000000', 'pairingCodeIncorrect'],
])('reports pairing code %s as %s', async (pairingCode, code) => {
  const { access } = createTestCard(PIV_OVER_NFC);

  await expect(readCardContents(nodeCrypto, { ...access, pairingCode })).rejects.toMatchObject({ code });
});

it.each(['secureMessagingSigner', 'chuid'] as const)(
  'refuses a CVC that does not match the %s',
  async (objectName) => {
    const access = await createAlteredCard(PIV_OVER_NFC, OBJECT_TAG[objectName]);

    await expect(readCardContents(nodeCrypto, access)).rejects.toMatchObject({
      code: 'cardAuthenticationFailed',
    });
  },
);

it('refuses a CVC whose signature is invalid', async () => {
  const { card, access } = createTestCard(PIV_OVER_NFC);
  (await card.loadPersonalization()).secureMessagingKey?.encodedCvc.fill(0x01, -4);

  await expect(readCardContents(nodeCrypto, access)).rejects.toMatchObject({
    code: 'cardAuthenticationFailed',
  });
});

it('enrolls a card with an invalid CVC in a reader, without pinning it', async () => {
  const access = await createAlteredCard({ cardProfileName: 'piv' }, OBJECT_TAG.chuid);

  expect(await readCardContents(nodeCrypto, access)).toMatchObject({ cvcHash: null });
});

it('enrolls a card with a damaged content signer in a reader, without pinning it', async () => {
  const { card, access } = createTestCard({ cardProfileName: 'piv' });
  await replaceCertificateObject(card, OBJECT_TAG.secureMessagingSigner, TRUNCATED_CERTIFICATE);

  expect(await readCardContents(nodeCrypto, access)).toMatchObject({ cvcHash: null });
});
