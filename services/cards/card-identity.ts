import { z } from 'zod';

import { readCardContents, type SlotCertificate } from '@/core/card/card-contents';
import type { CardCredential } from '@/core/card/card-signing-key';
import { KEY_SLOTS } from '@/core/card/piv-objects';
import type { CardAccess } from '@/core/card/piv-session';
import { getAlgorithmId } from '@/core/card/piv-signature';
import { type CodedError, isCodedError } from '@/core/coded-error';
import type { Certificate } from '@/core/pki/certificate.type';
import type { AccountContext } from '@/services/account-context';
import {
  createIdentityExistsError,
  createIdentityRecord,
  findDuplicateIdentity,
} from '@/services/identities/save-identity';
import { getStoredCertificate } from '@/services/trust/stored-certificate';
import { resolveIssuerChain } from '@/services/trust/trust-store';
import type { IdentityRecord } from '@/types/identity.type';

export type CardKind = 'cac' | 'piv';

/** A certificate on a card, with its unsaved identity or the reason why it cannot sign. */
export type CardCandidate = SlotCertificate & { label: string } & (
    { identity: IdentityRecord; refusal: null } | { identity: null; refusal: CodedError }
  );

/** The common name on a CAC ends with the holder's 10-digit EDIPI. */
function getCardKind({ subjectCommonName }: Certificate): CardKind {
  return /\.\d{10}$/.test(subjectCommonName) ? 'cac' : 'piv';
}

/** Reads a card without its PIN. The signature certificate comes first, and the encryption certificate last. */
export async function readCardCandidates(
  context: Pick<AccountContext, 'clock' | 'crypto' | 'generateId'>,
  access: CardAccess,
  getLabel: (cardKind: CardKind) => string,
): Promise<CardCandidate[]> {
  const { certificates, cvcHash } = await readCardContents(context.crypto, access);
  const isContactless = access.transport.kind === 'nfc' || cvcHash !== null;
  const contactless = isContactless ? { cvcHash, pairingCode: access.pairingCode } : undefined;

  return certificates.map(({ slot, certificate }) => {
    const label = getLabel(getCardKind(certificate));
    try {
      const identity = createIdentityRecord(context, { type: 'card', label, keyRef: slot, certificate });
      assertKeySupported(certificate);
      return { slot, certificate, label, identity: { ...identity, contactless }, refusal: null };
    } catch (error) {
      if (isCodedError(error)) return { slot, certificate, label, identity: null, refusal: error };
      throw error;
    }
  });
}

function assertKeySupported({ publicKeyAlgorithm }: Certificate): void {
  getAlgorithmId(publicKeyAlgorithm);
}

export function refuseIfAlreadySaved(
  context: Pick<AccountContext, 'stores'>,
  candidate: CardCandidate,
): CardCandidate {
  const duplicate = candidate.identity && findDuplicateIdentity(context, candidate.identity);
  return duplicate
    ? { ...candidate, identity: null, refusal: createIdentityExistsError(duplicate) }
    : candidate;
}

/** Returns the first candidate that can sign. When none can, it throws the refusal of the first. */
export function getRecommendedIdentity(candidates: readonly CardCandidate[]): IdentityRecord {
  const candidate = candidates.find(({ identity }) => identity) ?? candidates[0];
  if (!candidate) throw new RangeError('candidates is empty');
  if (candidate.refusal) throw candidate.refusal;
  return candidate.identity;
}

/** A card holds no CA certificates, so the chain comes from the imported bundles. */
export async function loadCardCredential(
  context: Pick<AccountContext, 'crypto' | 'stores'>,
  identity: IdentityRecord,
): Promise<CardCredential> {
  const certificate = getStoredCertificate(identity);
  return {
    slot: z.enum(KEY_SLOTS).parse(identity.keyRef),
    certificate,
    issuerCertificates: await resolveIssuerChain(context, certificate),
    cvcHash: identity.contactless?.cvcHash ?? null,
  };
}

/** Does nothing for a guest's identity, which is not stored. */
export async function savePairingCode(
  { stores }: Pick<AccountContext, 'stores'>,
  identityId: string,
  pairingCode: string,
): Promise<void> {
  if (!stores.identities.findRecord(identityId)) return;
  await stores.identities.updateRecord(identityId, (identity) => ({
    ...identity,
    contactless: identity.contactless && { ...identity.contactless, pairingCode },
  }));
}
