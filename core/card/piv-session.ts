import type { CryptoProvider } from '@/core/crypto-provider.type';

import { createApduChannel } from './apdu';
import { CardError, isCardError } from './card-error';
import type { CardConnection, CardConnectOptions, CardTransport } from './card-transport.type';
import { readPinPolicy, selectPivApplication } from './piv-objects';
import { type PinContext, verifyPairingCode } from './piv-pin';
import { type CipherSuite, findCipherSuite } from './secure-messaging/cipher-suite';
import { validateCardCvc } from './secure-messaging/cvc-validation';
import { establishSecureMessaging } from './secure-messaging/key-establishment';

/** How to reach a card. */
export interface CardAccess extends CardConnectOptions {
  transport: CardTransport;
  /** Used only over NFC, by cards whose virtual contact interface requires it. */
  pairingCode: string | null;
}

/** Which card verifiable certificate (CVC) the card may present over NFC. */
export type CvcPolicy =
  /** At enrollment: any that validates. */
  | { kind: 'validate' }
  /** Afterwards: only the enrolled one. Null for a card that had none. */
  | { kind: 'pinned'; cvcHash: string | null };

/** A selected PIV application. Over NFC, `channel` is the virtual contact interface if the card has one. */
export interface PivSession extends PinContext {
  /** Null when the card has no virtual contact interface. */
  vciSuite: CipherSuite | null;
  /** Null when `channel` does not use secure messaging. */
  cvcHash: string | null;
}

function assertPinnedCvc(pinnedHash: string | null, actualHash: string | null): void {
  if (actualHash !== pinnedHash) throw new CardError('cardMismatch', 'The CVC differs from the pinned CVC');
}

async function openContactlessSession(
  crypto: CryptoProvider,
  session: PivSession,
  { pairingCode }: CardAccess,
  cvcPolicy: CvcPolicy,
): Promise<PivSession> {
  const secureMessaging =
    session.vciSuite && (await establishSecureMessaging(crypto, session.channel, session.vciSuite));
  // This also refuses a copy of the certificate on a card that omits secure messaging to receive the PIN in clear.
  if (cvcPolicy.kind === 'pinned') assertPinnedCvc(cvcPolicy.cvcHash, secureMessaging?.cvcHash ?? null);
  if (!secureMessaging) return session;

  const { channel, cvc, cvcHash } = secureMessaging;
  if (cvcPolicy.kind === 'validate') await validateCardCvc(crypto, channel, cvc);
  if (session.pinPolicy.requiresPairingCode) {
    if (pairingCode === null)
      throw new CardError('pairingCodeRequired', 'The PIN policy requires pairingCode');
    await verifyPairingCode(channel, pairingCode);
  }
  return { ...session, channel, cvcHash };
}

async function openPlainSession(connection: CardConnection, transport: CardTransport): Promise<PivSession> {
  const channel = createApduChannel(connection);
  const algorithmIds = await selectPivApplication(channel);
  const pinPolicy = await readPinPolicy(channel);
  const vciSuite = pinPolicy.supportsVci ? findCipherSuite(algorithmIds) : null;
  return { channel, pinPolicy, transportKind: transport.kind, vciSuite, cvcHash: null };
}

/** Connects to the card, runs `operation` with exclusive access, and disconnects. */
export async function runPivSession<Result>(
  crypto: CryptoProvider,
  access: CardAccess,
  cvcPolicy: CvcPolicy,
  operation: (session: PivSession) => Promise<Result>,
): Promise<Result> {
  const { transport, promptMessage, signal } = access;
  const isContactless = transport.kind === 'nfc';
  const connection = await transport.connect({ promptMessage, signal });
  try {
    const session = await openPlainSession(connection, transport);
    return await operation(
      isContactless ? await openContactlessSession(crypto, session, access, cvcPolicy) : session,
    );
  } catch (cause) {
    if (isContactless && isCardError(cause, 'cardAccessDenied', 'cardFunctionUnsupported')) {
      throw new CardError('contactReaderRequired', 'The card refused a command over NFC', { cause });
    }
    throw cause;
  } finally {
    await connection.disconnect();
  }
}
