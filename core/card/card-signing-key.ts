import { areUint8ArraysEqual } from 'uint8array-extras';

import type { CryptoProvider } from '@/core/crypto-provider.type';
import { computeDigest } from '@/core/digest';
import { getSigningDigestAlgorithm } from '@/core/pki/certificate';
import type { Certificate } from '@/core/pki/certificate.type';
import type { SigningKey } from '@/core/pki/signing-key.type';

import type { SlotCertificate } from './card-contents';
import { CardError } from './card-error';
import { readCertificateDer } from './piv-objects';
import { readPinRetryCount, verifyPin } from './piv-pin';
import { type CardAccess, type PivSession, runPivSession } from './piv-session';
import { createSignatureRequest, sendGeneralAuthenticate } from './piv-signature';

/** A key on a card, as it was enrolled. */
export interface CardCredential extends SlotCertificate {
  issuerCertificates: readonly Certificate[];
  cvcHash: string | null;
}

/** Holds the PIN, so that a signing key keeps no copy of it. */
export interface PinSource {
  /** The user confirmed the use of the card's last PIN attempt. */
  isLastAttemptConfirmed: boolean;
  /** Called directly before VERIFY. Throws when the PIN has been dropped. */
  getPin(): string;
  onPinAccepted(): void;
  /** The VERIFY was rejected or unanswered. The PIN must not be sent again. */
  onPinFailed(error: unknown): void;
}

/** Runs `operation` only on an unlocked card that holds the certificate of `credential`. */
function runOnEnrolledCard<Result>(
  crypto: CryptoProvider,
  { slot, certificate, cvcHash }: CardCredential,
  access: CardAccess,
  operation: (session: PivSession, retryCount: number | null) => Promise<Result>,
): Promise<Result> {
  return runPivSession(crypto, access, { kind: 'pinned', cvcHash }, async (session) => {
    const der = await readCertificateDer(session.channel, slot);
    // The container may hold padding after the certificate.
    if (!der || !areUint8ArraysEqual(der.subarray(0, certificate.der.length), certificate.der)) {
      throw new CardError('cardMismatch', `Slot ${slot} does not hold the enrolled certificate`);
    }
    return operation(session, await readPinRetryCount(session));
  });
}

/** Makes the checks that precede a PIN, and returns the result of `readPinRetryCount`. */
export function checkEnrolledCard(
  crypto: CryptoProvider,
  credential: CardCredential,
  access: CardAccess,
): Promise<number | null> {
  return runOnEnrolledCard(crypto, credential, access, (_session, retryCount) => Promise.resolve(retryCount));
}

async function presentPin(
  session: PivSession,
  retryCount: number | null,
  pinSource: PinSource,
): Promise<void> {
  if (retryCount === 1 && !pinSource.isLastAttemptConfirmed) {
    throw new CardError('pinLastAttemptUnconfirmed', 'retryCount is 1 and isLastAttemptConfirmed is false', {
      details: { retryCount },
    });
  }
  const pin = pinSource.getPin();
  try {
    await verifyPin(session, pin);
  } catch (error) {
    pinSource.onPinFailed(error);
    throw error;
  }
  pinSource.onPinAccepted();
}

/** The key connects only inside `signMessage`, after the document is hashed, so that a tap is brief. */
export function createCardSigningKey(
  crypto: CryptoProvider,
  credential: CardCredential,
  access: CardAccess,
  pinSource: PinSource,
): SigningKey {
  const { slot, certificate, issuerCertificates } = credential;
  const { publicKeyAlgorithm, publicKeyDer } = certificate;
  const digestAlgorithm = getSigningDigestAlgorithm(certificate);
  const scheme = { name: publicKeyAlgorithm.name === 'ec' ? 'ecdsa' : 'rsaPkcs1' } as const;

  async function signMessage(message: Uint8Array): Promise<Uint8Array> {
    const request = createSignatureRequest(
      slot,
      publicKeyAlgorithm,
      computeDigest(crypto, digestAlgorithm, message),
    );
    const signature = await runOnEnrolledCard(crypto, credential, access, async (session, retryCount) => {
      if (access.signal?.aborted)
        throw new CardError('cardScanCancelled', 'signal was aborted before VERIFY');
      // Slot 9C is "PIN always": no command may come between these two.
      await presentPin(session, retryCount, pinSource);
      return sendGeneralAuthenticate(session.channel, request);
    });
    if (!(await crypto.verifySignature({ publicKeyDer, scheme, digestAlgorithm, message, signature }))) {
      throw new CardError(
        'cardSignatureInvalid',
        `The signature from slot ${slot} does not match its certificate`,
      );
    }
    return signature;
  }

  return { certificate, issuerCertificates, signMessage };
}
