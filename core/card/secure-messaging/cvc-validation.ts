import { areUint8ArraysEqual } from 'uint8array-extras';

import type { ApduChannel } from '@/core/card/apdu';
import { CardError } from '@/core/card/card-error';
import { ELEMENT_TAG, extractCertificateDer, OBJECT_TAG, readDataObject } from '@/core/card/piv-objects';
import { findTlv, getTlvValue } from '@/core/card/tlv';
import type { CryptoProvider } from '@/core/crypto-provider.type';
import { parseCertificate } from '@/core/pki/certificate';

import { type Cvc, CVC_ROLE, CVC_TAG, parseCvc, verifyCvcSignature } from './cvc';

export const CONTENT_SIGNING_USAGE = {
  piv: '2.16.840.1.101.3.6.7',
  pivInteroperable: '2.16.840.1.101.3.8.7',
};
export const CVC_ISSUER_ID_LENGTH = 8;

type CvcIssuer = Pick<Cvc, 'subjectId' | 'publicKeyDer'>;

function assertAuthentic(condition: unknown, message: string): asserts condition {
  if (!condition) throw new CardError('cardAuthenticationFailed', message);
}

function parseContentSigner(signerContainer: Uint8Array): CvcIssuer {
  const der = extractCertificateDer(signerContainer);
  assertAuthentic(der, 'The card has no secure messaging signer certificate');
  const { extendedKeyUsages, subjectKeyIdentifier, publicKeyDer } = parseCertificate(der);
  const isContentSigner = Object.values(CONTENT_SIGNING_USAGE).some((usage) =>
    extendedKeyUsages?.includes(usage),
  );
  assertAuthentic(isContentSigner, 'The signer certificate lacks the content signing extended key usage');
  assertAuthentic(subjectKeyIdentifier, 'The signer certificate has no subjectKeyIdentifier');
  return { subjectId: subjectKeyIdentifier.subarray(0, CVC_ISSUER_ID_LENGTH), publicKeyDer };
}

async function validateCvc(
  crypto: CryptoProvider,
  cvc: Cvc,
  roleName: keyof typeof CVC_ROLE,
  issuer: CvcIssuer,
): Promise<void> {
  assertAuthentic(cvc.role === CVC_ROLE[roleName], `The ${roleName} CVC has another role`);
  assertAuthentic(
    areUint8ArraysEqual(cvc.issuerId, issuer.subjectId),
    `The ${roleName} CVC names another issuer`,
  );
  const isSignatureValid = await verifyCvcSignature(crypto, cvc, issuer.publicKeyDer);
  assertAuthentic(isSignatureValid, `The signature of the ${roleName} CVC is invalid`);
}

/**
 * Checks that `cardCvc` names this card and chains to the card's content signer. It does not establish trust
 * in that signer: the card is authenticated by pinning `cardCvc` at enrollment.
 */
export async function validateCardCvc(
  crypto: CryptoProvider,
  channel: ApduChannel,
  cardCvc: Cvc,
): Promise<void> {
  const signerContainer = await readDataObject(channel, OBJECT_TAG.secureMessagingSigner);
  const contentSigner = parseContentSigner(signerContainer);
  const intermediateTlv = findTlv(signerContainer, CVC_TAG.certificate);
  const intermediateCvc = intermediateTlv && parseCvc(intermediateTlv.encoded);
  if (intermediateCvc) await validateCvc(crypto, intermediateCvc, 'intermediate', contentSigner);
  await validateCvc(crypto, cardCvc, 'card', intermediateCvc ?? contentSigner);

  const guid = getTlvValue(await readDataObject(channel, OBJECT_TAG.chuid), ELEMENT_TAG.guid);
  assertAuthentic(
    areUint8ArraysEqual(cardCvc.subjectId, guid),
    'The CVC subject differs from the CHUID GUID',
  );
}
