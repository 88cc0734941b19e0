import { INSTRUCTION } from '@/core/card/apdu';
import { STATUS_POLL_INTERVAL_MS } from '@/core/card/status-polling';
import type { SigningKey } from '@/core/pki/signing-key.type';
import { TEST_PIN, WRONG_PIN } from '@/dev/fakes/card/card-profiles';
import { seedSoftwareIdentity, TEST_KEY_PASSWORD } from '@/dev/testing/seed-identities';
import { createTestAccount } from '@/dev/testing/test-account';
import { addTestCardIdentity, type TestCardOptions } from '@/dev/testing/test-card';

import {
  type AuthenticationSession,
  createAuthenticationSession,
  type SessionScope,
} from './authentication-session';
import { SECRET_IDLE_TIMEOUT_MS } from './secret-holder';

const PIV_OVER_NFC: TestCardOptions = { cardProfileName: 'pivEc', transportKind: 'nfc' };

const signMessage = (key: SigningKey) => key.signMessage(Uint8Array.of(1, 2, 3));
const hasSecret = (session: AuthenticationSession) => session.ownerStore.getState().identityId !== null;

async function startCardSession(scope: SessionScope, options: TestCardOptions = {}, pin = TEST_PIN) {
  const account = await createTestAccount();
  const { identity, access, card, simulator } = await addTestCardIdentity(account, options);
  const session = createAuthenticationSession(account, scope);
  const enterPin = (text: string) => session.holdSecret(identity.id, text);
  const signDocument = (operation = signMessage) =>
    session.signWithCard({ identity, access, isLastAttemptConfirmed: false }, operation);
  enterPin(pin);
  return { account, identity, access, session, card, simulator, enterPin, signDocument };
}

async function startPasswordSession(password: string) {
  const account = await createTestAccount();
  const identity = await seedSoftwareIdentity(account);
  const session = createAuthenticationSession(account, 'batch');
  session.holdSecret(identity.id, password);
  return { identity, session };
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.clearAllTimers();
});

describe('an accepted PIN', () => {
  it('is dropped after a single signing', async () => {
    const { signDocument } = await startCardSession('single');
    await signDocument();

    await expect(signDocument()).rejects.toMatchObject({ code: 'secretExpired' });
  });

  it('signs fifteen documents in a batch', async () => {
    const { card, signDocument } = await startCardSession('batch');

    for (let documentIndex = 0; documentIndex < 15; documentIndex++) await signDocument();

    expect(card.pinState.attempts).toEqual(Array(15).fill('accepted'));
  });

  it('is dropped two minutes after its last use', async () => {
    const { session, signDocument } = await startCardSession('batch', PIV_OVER_NFC);
    jest.advanceTimersByTime(SECRET_IDLE_TIMEOUT_MS - 1);
    await signDocument();

    jest.advanceTimersByTime(SECRET_IDLE_TIMEOUT_MS - 1);
    expect(hasSecret(session)).toBe(true);
    jest.advanceTimersByTime(1);
    expect(hasSecret(session)).toBe(false);
  });

  it.each([
    ['wired', false],
    ['nfc', true],
  ] as const)('outlives the removal of a %s card: %s', async (transportKind, expectedHasSecret) => {
    const { session, simulator, signDocument } = await startCardSession('batch', {
      ...PIV_OVER_NFC,
      transportKind,
    });
    await signDocument();

    simulator.settings.setState({ isCardInserted: false, isCardInNfcField: false });
    await jest.advanceTimersByTimeAsync(STATUS_POLL_INTERVAL_MS);

    expect(hasSecret(session)).toBe(expectedHasSecret);
  });
});

describe('a PIN that is not yet accepted', () => {
  it('consumes exactly one attempt when it is mistyped', async () => {
    const { card, signDocument } = await startCardSession('batch', {}, WRONG_PIN);

    await expect(signDocument()).rejects.toMatchObject({ code: 'pinIncorrect' });
    await expect(signDocument()).rejects.toMatchObject({ code: 'secretExpired' });

    expect(card.pinState.attempts).toEqual(['rejected']);
  });

  it('is dropped when its VERIFY is unanswered', async () => {
    const { session, simulator, enterPin, signDocument } = await startCardSession('batch', PIV_OVER_NFC);
    simulator.commandLog.length = 0;
    await signDocument();
    const commandIndex = simulator.commandLog.map((command) => command[1]).lastIndexOf(INSTRUCTION.verify);
    simulator.scheduleRemoval({ commandIndex, timing: 'afterExecution' });
    enterPin(TEST_PIN);

    await expect(signDocument()).rejects.toMatchObject({ code: 'cardRemoved' });

    expect(hasSecret(session)).toBe(false);
  });

  it('is not sent when the app enters the background while the document is hashed', async () => {
    const { account, card, signDocument } = await startCardSession('batch');

    const signing = signDocument((key) => {
      account.appLifecycle.enterBackground();
      return signMessage(key);
    });

    await expect(signing).rejects.toMatchObject({ code: 'secretExpired' });
    expect(card.pinState.attempts).toEqual([]);
  });

  it('is dropped when the signing is abandoned, even in a batch', async () => {
    const { session } = await startCardSession('batch');

    session.endSigning();

    expect(hasSecret(session)).toBe(false);
  });

  it('is dropped when the scan is cancelled', async () => {
    const { access, session, signDocument } = await startCardSession('batch', PIV_OVER_NFC);
    access.signal = AbortSignal.abort();

    await expect(signDocument()).rejects.toMatchObject({ code: 'cardScanCancelled' });

    expect(hasSecret(session)).toBe(false);
  });

  it('is not sent for another identity', async () => {
    const { session, card, signDocument } = await startCardSession('batch');
    session.holdSecret('another-identity', TEST_PIN);

    await expect(signDocument()).rejects.toMatchObject({ code: 'secretExpired' });
    expect(card.pinState.attempts).toEqual([]);
  });
});

it('stops after three wrong PINs although the card allows six', async () => {
  const { card, enterPin, signDocument } = await startCardSession('single', { cardProfileName: 'piv' });
  const errors: unknown[] = [];

  for (const pin of [WRONG_PIN, WRONG_PIN, WRONG_PIN, TEST_PIN]) {
    enterPin(pin);
    await signDocument().catch((error: unknown) => errors.push(error));
  }

  const limitError = { code: 'pinEntryLimitReached', details: { retryCount: 3 } };
  expect(errors).toMatchObject([{ code: 'pinIncorrect' }, { code: 'pinIncorrect' }, limitError, limitError]);
  expect(card.pinState.attempts).toHaveLength(3);
});

it('keeps counting wrong PINs when the card of a guest is read again', async () => {
  const { identity, session, enterPin, signDocument } = await startCardSession('single', {
    cardProfileName: 'piv',
  });
  for (let entryIndex = 0; entryIndex < 3; entryIndex++) {
    enterPin(WRONG_PIN);
    await expect(signDocument()).rejects.toThrow();
  }

  const identityCheck = session.assertIdentityCanSign({ ...identity, id: 'same-card-read-again' });

  await expect(identityCheck).rejects.toMatchObject({ code: 'pinEntryLimitReached' });
});

it('sends no PIN once the certificate has expired', async () => {
  const { account, card, signDocument } = await startCardSession('single');
  account.clock.setTime(new Date('2040-01-01'));

  await expect(signDocument()).rejects.toMatchObject({ code: 'certificateExpired' });
  expect(card.pinState.attempts).toEqual([]);
});

describe('a password', () => {
  it('unlocks the key once for a whole batch', async () => {
    const { identity, session } = await startPasswordSession(TEST_KEY_PASSWORD);
    const keys = new Set<SigningKey>();
    const recordKey = (key: SigningKey) => Promise.resolve(keys.add(key));

    await session.signWithPassword(identity, recordKey);
    await session.signWithPassword(identity, recordKey);

    expect(keys.size).toBe(1);
  });

  it('is dropped when it is incorrect', async () => {
    const { identity, session } = await startPasswordSession('wrong password');

    await expect(session.signWithPassword(identity, signMessage)).rejects.toMatchObject({
      code: 'passwordIncorrect',
    });

    expect(hasSecret(session)).toBe(false);
  });
});
