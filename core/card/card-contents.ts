import { type CodedError, hasErrorCode, isCodedError } from '@/core/coded-error';
import type { CryptoProvider } from '@/core/crypto-provider.type';
import { parseCertificate } from '@/core/pki/certificate';
import type { Certificate } from '@/core/pki/certificate.type';

import { CardError } from './card-error';
import { KEY_SLOTS, type KeySlot, readCertificateDer } from './piv-objects';
import { type CardAccess, type PivSession, runPivSession } from './piv-session';
import { validateCardCvc } from './secure-messaging/cvc-validation';
import { establishSecureMessaging } from './secure-messaging/key-establishment';

export interface SlotCertificate {
  slot: KeySlot;
  certificate: Certificate;
}

export interface CardContents {
  /** In the order of `KEY_SLOTS`. Never empty. */
  certificates: SlotCertificate[];
  /** The hash of the validated CVC, to be pinned. Null when the card has no virtual contact interface. */
  cvcHash: string | null;
}

/** A damaged certificate is reported only when no other is readable. */
async function readSlotCertificates({
  channel,
  transportKind,
  cvcHash,
}: PivSession): Promise<SlotCertificate[]> {
  const certificates: SlotCertificate[] = [];
  let damageError: CodedError | undefined;
  for (const slot of KEY_SLOTS) {
    try {
      const der = await readCertificateDer(channel, slot);
      if (der) certificates.push({ slot, certificate: parseCertificate(der) });
    } catch (error) {
      if (!hasErrorCode(error, 'cardResponseMalformed') && !hasErrorCode(error, 'malformedAsn1')) throw error;
      damageError = error;
    }
  }
  if (certificates.length > 0) return certificates;
  if (damageError) throw damageError;
  // Some cards report their contact-only objects as absent over NFC.
  const code =
    transportKind === 'nfc' && cvcHash === null ? 'contactReaderRequired' : 'cardCertificateMissing';
  throw new CardError(code, `Slots ${KEY_SLOTS.join(', ')} have no certificate over ${transportKind}`);
}

/** Lets a card that is enrolled in a wired reader sign over NFC later. */
async function readCvcHash(crypto: CryptoProvider, session: PivSession): Promise<string | null> {
  if (!session.vciSuite) return null;
  try {
    const { channel, cvc, cvcHash } = await establishSecureMessaging(
      crypto,
      session.channel,
      session.vciSuite,
    );
    await validateCardCvc(crypto, channel, cvc);
    return cvcHash;
  } catch (error) {
    // A card whose secure messaging is faulty still signs in a wired reader.
    if (isCodedError(error) && error.code !== 'cardRemoved') return null;
    throw error;
  }
}

/** Reads what enrollment needs. It requires no PIN. */
export function readCardContents(crypto: CryptoProvider, access: CardAccess): Promise<CardContents> {
  return runPivSession(crypto, access, { kind: 'validate' }, async (session) => ({
    certificates: await readSlotCertificates(session),
    cvcHash: session.cvcHash ?? (await readCvcHash(crypto, session)),
  }));
}
