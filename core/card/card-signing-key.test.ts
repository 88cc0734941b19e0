import { includes, stringToUint8Array } from 'uint8array-extras';

import { getSigningDigestAlgorithm } from '@/core/pki/certificate';
import { CARD_KEY_TYPES, TEST_PIN, WRONG_PIN } from '@/dev/fakes/card/card-profiles';
import { nodeCrypto } from '@/dev/fakes/node-crypto';
import { issueTestCredential } from '@/dev/fakes/test-pki';
import { CARD_CONNECTIONS, enrollTestCard, replaceCertificateObject } from '@/dev/testing/test-card';

import { INSTRUCTION } from './apdu';
import { checkEnrolledCard } from './card-signing-key';
import { CERTIFICATE_TAG } from './piv-objects';

const MESSAGE = stringToUint8Array('signed attributes');
const WRONG_PIN_SOURCE = { getPin: () => WRONG_PIN };

describe.each(CARD_CONNECTIONS)('over $connectionName', ({ options }) => {
  it.each(CARD_KEY_TYPES)('signs with a %s key', async (keyType) => {
    const { createKey } = await enrollTestCard({ ...options, profileChanges: { keyType } });
    const key = createKey();

    const signature = await key.signMessage(MESSAGE);

    const isValid = await nodeCrypto.verifySignature({
      publicKeyDer: key.certificate.publicKeyDer,
      scheme: { name: keyType.startsWith('rsa') ? 'rsaPkcs1' : 'ecdsa' },
      digestAlgorithm: getSigningDigestAlgorithm(key.certificate),
      message: MESSAGE,
      signature,
    });
    expect(isValid).toBe(true);
  });
});

describe('PIN rules', () => {
  it('verifies the PIN again for each signature', async () => {
    const { card, createKey } = await enrollTestCard();
    const key = createKey();

    await key.signMessage(MESSAGE);
    await key.signMessage(MESSAGE);

    expect(card.pinState.attempts).toEqual(['accepted', 'accepted']);
  });

  it('consumes exactly one attempt on a wrong PIN, and reports the count of the card', async () => {
    const { card, createKey } = await enrollTestCard({ cardProfileName: 'piv' });

    const signing = createKey(WRONG_PIN_SOURCE).signMessage(MESSAGE);

    await expect(signing).rejects.toMatchObject({ code: 'pinIncorrect', details: { retryCount: 5 } });
    expect(card.pinState.attempts).toEqual(['rejected']);
  });

  it('reads the retry count without consuming an attempt', async () => {
    const { card, credential, access } = await enrollTestCard();

    expect(await checkEnrolledCard(nodeCrypto, credential, access)).toBe(3);
    expect(card.pinState).toEqual({ retryCount: 3, attempts: [] });
  });

  it.each(['12345', '123456789', '12345a', '１２３４５６', '123456\n'])(
    'does not send the malformed PIN %j',
    async (pin) => {
      const { card, createKey } = await enrollTestCard();

      await expect(createKey({ getPin: () => pin }).signMessage(MESSAGE)).rejects.toMatchObject({
        code: 'pinMalformed',
      });
      expect(card.pinState.attempts).toEqual([]);
    },
  );

  it.each([
    { transportKind: 'wired', retryCount: 0, code: 'cardLocked' },
    { transportKind: 'wired', retryCount: 1, code: 'pinLastAttemptUnconfirmed' },
    { transportKind: 'nfc', retryCount: 1, code: 'pinContactlessLimitReached' },
  ] as const)(
    'sends no PIN over $transportKind at retry count $retryCount',
    async ({ transportKind, retryCount, code }) => {
      const { card, createKey } = await enrollTestCard({ cardProfileName: 'piv', transportKind });
      card.pinState.retryCount = retryCount;

      await expect(createKey().signMessage(MESSAGE)).rejects.toMatchObject({ code });
      expect(card.pinState.attempts).toEqual([]);
    },
  );

  it('reports a locked card when the confirmed last attempt is wrong', async () => {
    const { card, createKey } = await enrollTestCard();
    card.pinState.retryCount = 1;

    const signing = createKey({ ...WRONG_PIN_SOURCE, isLastAttemptConfirmed: true }).signMessage(MESSAGE);

    await expect(signing).rejects.toMatchObject({ code: 'cardLocked' });
  });

  it.each(['wired', 'nfc'] as const)('sends no PIN to another card over %s', async (transportKind) => {
    const { simulator, createKey } = await enrollTestCard({ cardProfileName: 'piv', transportKind });
    simulator.settings.setState({ cardProfileName: 'pivEc' });

    await expect(createKey().signMessage(MESSAGE)).rejects.toMatchObject({ code: 'cardMismatch' });
    expect(simulator.commandLog.map((command) => command[1])).not.toContain(INSTRUCTION.verify);
  });
});

describe('contactless rules', () => {
  it('asks for a reader, and sends no PIN, when the card has no virtual contact interface', async () => {
    const { card, createKey } = await enrollTestCard({ cardProfileName: 'cac', transportKind: 'nfc' });

    await expect(createKey().signMessage(MESSAGE)).rejects.toMatchObject({ code: 'contactReaderRequired' });
    expect(card.pinState.attempts).toEqual([]);
  });

  it('sends no PIN when the scan is cancelled after the tap', async () => {
    const { card, access, createKey } = await enrollTestCard({
      cardProfileName: 'piv',
      transportKind: 'nfc',
    });
    const abortController = new AbortController();
    access.signal = abortController.signal;

    const signing = createKey().signMessage(MESSAGE);
    abortController.abort();

    await expect(signing).rejects.toMatchObject({ code: 'cardScanCancelled' });
    expect(card.pinState.attempts).toEqual([]);
  });

  it('encrypts the PIN over the virtual contact interface', async () => {
    const { simulator, createKey } = await enrollTestCard({ cardProfileName: 'piv', transportKind: 'nfc' });

    await createKey().signMessage(MESSAGE);

    expect(simulator.commandLog.filter((command) => includes(command, stringToUint8Array(TEST_PIN)))).toEqual(
      [],
    );
  });

  it('refuses a card that has the enrolled certificate but omits secure messaging', async () => {
    const { simulator, createKey } = await enrollTestCard({ cardProfileName: 'piv', transportKind: 'nfc' });
    simulator.resetCard({ vci: null, permitsPlainNfc: true });

    await expect(createKey().signMessage(MESSAGE)).rejects.toMatchObject({ code: 'cardMismatch' });
    expect(simulator.getCard().pinState.attempts).toEqual([]);
  });
});

it('recognizes a card that pads its certificate', async () => {
  const { card, credential, access } = await enrollTestCard();
  await replaceCertificateObject(
    card,
    CERTIFICATE_TAG['9C'],
    Uint8Array.of(...credential.certificate.der, 0, 0),
  );

  expect(await checkEnrolledCard(nodeCrypto, credential, access)).toBe(3);
});

it('rejects a signature that does not match the certificate', async () => {
  const { card, createKey } = await enrollTestCard();
  const { credentials } = await card.loadPersonalization();
  credentials['9C'] = await issueTestCredential(nodeCrypto, { keyType: 'rsa2048Alternate' });

  await expect(createKey().signMessage(MESSAGE)).rejects.toMatchObject({ code: 'cardSignatureInvalid' });
});
