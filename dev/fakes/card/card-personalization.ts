import { gzipSync } from 'fflate';
import { hexToUint8Array, stringToUint8Array } from 'uint8array-extras';

import {
  CERTIFICATE_TAG,
  ELEMENT_TAG,
  KEY_SLOTS,
  type KeySlot,
  OBJECT_TAG,
  PIN_POLICY_BIT,
  PIN_PREFERENCE,
  PIV_AID,
} from '@/core/card/piv-objects';
import { CIPHER_SUITES, type CipherSuite } from '@/core/card/secure-messaging/cipher-suite';
import { CVC_ROLE, CVC_TAG } from '@/core/card/secure-messaging/cvc';
import { CONTENT_SIGNING_USAGE, CVC_ISSUER_ID_LENGTH } from '@/core/card/secure-messaging/cvc-validation';
import { encodeTlv } from '@/core/card/tlv';
import type { CryptoProvider } from '@/core/crypto-provider.type';
import { computeDigest } from '@/core/digest';
import { encodeSignatureAlgorithm } from '@/core/pki/algorithms';
import type { Certificate } from '@/core/pki/certificate.type';
import { encodeBitString, encodeOid, encodeSequence } from '@/core/pki/der-writer';
import type { SoftwareCredential } from '@/core/pki/software-key';
import { issueTestCredential } from '@/dev/fakes/test-pki';

import type { CardProfile, VciProfile } from './card-profiles';
import { getPublicPoint, signEcDigest } from './raw-key-operations';

export const FULL_PIV_AID = Uint8Array.of(...PIV_AID, 0x01, 0x00);

const TAG = {
  fascn: 0x30,
  expiry: 0x35,
  aid: 0x4f,
  authority: 0x79,
  errorDetection: 0xfe,
  cvcProfile: 0x5f29,
};
const TEST_FASCN = hexToUint8Array('d4e739da739ced39ce739d836858210842108421c84210c3eb');
const CURVE_OID = { 'P-256': '1.2.840.10045.3.1.7', 'P-384': '1.3.132.0.34' };
const INTERMEDIATE_CVC_ID = stringToUint8Array('INTERMED');

export interface SecureMessagingKey {
  suite: CipherSuite;
  credential: SoftwareCredential;
  encodedCvc: Uint8Array;
}

/** What the issuer writes to a card. */
export interface CardPersonalization {
  selectResponse: Uint8Array;
  credentials: Record<KeySlot, SoftwareCredential>;
  /** The response to GET DATA, by object tag. */
  dataObjects: Map<number, Uint8Array>;
  secureMessagingKey: SecureMessagingKey | null;
}

function encodeDataObject(...elements: Uint8Array[]): Uint8Array {
  return encodeTlv(ELEMENT_TAG.objectData, ...elements, encodeTlv(TAG.errorDetection));
}

function encodeCertificateElements({ der }: Certificate, isCompressed: boolean): Uint8Array[] {
  return [
    encodeTlv(ELEMENT_TAG.certificate, isCompressed ? gzipSync(der) : der),
    encodeTlv(ELEMENT_TAG.certificateInfo, [isCompressed ? 0x01 : 0x00]),
  ];
}

function encodeSelectResponse({ vci }: CardProfile): Uint8Array {
  const elements = [
    encodeTlv(TAG.aid, FULL_PIV_AID),
    encodeTlv(TAG.authority, encodeTlv(TAG.aid, PIV_AID.subarray(0, 5))),
  ];
  if (vci) {
    const algorithm = encodeTlv(ELEMENT_TAG.algorithmId, [CIPHER_SUITES[vci.suiteName].algorithmId]);
    elements.push(encodeTlv(ELEMENT_TAG.algorithmList, algorithm, encodeOid('0.0')));
  }
  return encodeTlv(ELEMENT_TAG.applicationProperties, ...elements);
}

function encodeDiscoveryObject({ pinKind, vci }: CardProfile): Uint8Array {
  const vciBits = vci ? PIN_POLICY_BIT.vci | (vci.requiresPairingCode ? 0 : PIN_POLICY_BIT.noPairingCode) : 0;
  const policy = [PIN_POLICY_BIT.applicationPin | PIN_POLICY_BIT[pinKind] | vciBits, PIN_PREFERENCE[pinKind]];
  return encodeTlv(
    OBJECT_TAG.discovery,
    encodeTlv(TAG.aid, FULL_PIV_AID),
    encodeTlv(ELEMENT_TAG.pinPolicy, policy),
  );
}

function encodeChuid(guid: Uint8Array): Uint8Array {
  const expiry = encodeTlv(TAG.expiry, stringToUint8Array('20390314'));
  return encodeDataObject(encodeTlv(TAG.fascn, TEST_FASCN), encodeTlv(ELEMENT_TAG.guid, guid), expiry);
}

/** The test PKI has one key for each curve, so the content signer and both CVCs share it. */
async function issueSecureMessagingKey(crypto: CryptoProvider, vci: VciProfile, guid: Uint8Array) {
  const suite = CIPHER_SUITES[vci.suiteName];
  const credential = await issueTestCredential(crypto, {
    commonName: 'Example Agency Content Signer',
    keyType: suite.curve === 'P-256' ? 'p256' : 'p384',
    extendedKeyUsages: [CONTENT_SIGNING_USAGE.piv],
  });
  const publicPoint = encodeTlv(CVC_TAG.publicPoint, getPublicPoint(suite.curve, credential));

  function issueCvc(issuerId: Uint8Array, subjectId: Uint8Array, role: number): Uint8Array {
    const signedBytes = Uint8Array.of(
      ...encodeTlv(TAG.cvcProfile, [0x80]),
      ...encodeTlv(CVC_TAG.issuerId, issuerId),
      ...encodeTlv(CVC_TAG.subjectId, subjectId),
      ...encodeTlv(CVC_TAG.publicKey, encodeOid(CURVE_OID[suite.curve]), publicPoint),
      ...encodeTlv(CVC_TAG.role, [role]),
    );
    const signature = signEcDigest(suite.curve, credential, computeDigest(crypto, 'sha256', signedBytes));
    const signatureInfo = encodeSequence(
      encodeSignatureAlgorithm('ec', 'sha256'),
      encodeBitString(signature),
    );
    return encodeTlv(CVC_TAG.certificate, signedBytes, encodeTlv(CVC_TAG.signature, signatureInfo));
  }

  const signerId = Uint8Array.from(credential.certificate.subjectKeyIdentifier ?? []).subarray(
    0,
    CVC_ISSUER_ID_LENGTH,
  );
  const signerElements = encodeCertificateElements(credential.certificate, false);
  if (vci.hasIntermediateCvc)
    signerElements.push(issueCvc(signerId, INTERMEDIATE_CVC_ID, CVC_ROLE.intermediate));
  const encodedCvc = issueCvc(vci.hasIntermediateCvc ? INTERMEDIATE_CVC_ID : signerId, guid, CVC_ROLE.card);
  return { key: { suite, credential, encodedCvc }, signerObject: encodeDataObject(...signerElements) };
}

/** The same profile gives the same card on every run, so an enrolled identity survives a restart. */
export async function personalizeCard(
  crypto: CryptoProvider,
  profile: CardProfile,
): Promise<CardPersonalization> {
  const { holder, keyType, hasCacBehavior, vci } = profile;
  const encryptionUsage = keyType.startsWith('rsa') ? 'keyEncipherment' : 'keyAgreement';
  const credentials = {
    '9A': await issueTestCredential(crypto, {
      ...holder,
      keyType,
      email: undefined,
      keyUsages: ['digitalSignature'],
    }),
    '9C': await issueTestCredential(crypto, { ...holder, keyType }),
    '9D': await issueTestCredential(crypto, { ...holder, keyType, keyUsages: [encryptionUsage] }),
  };
  const guid = computeDigest(crypto, 'sha256', credentials['9A'].certificate.der).subarray(0, 16);
  const secureMessaging = vci && (await issueSecureMessagingKey(crypto, vci, guid));

  const dataObjects = new Map<number, Uint8Array>([[OBJECT_TAG.chuid, encodeChuid(guid)]]);
  for (const slot of KEY_SLOTS) {
    const elements = encodeCertificateElements(credentials[slot].certificate, hasCacBehavior);
    dataObjects.set(CERTIFICATE_TAG[slot], encodeDataObject(...elements));
  }
  if (!hasCacBehavior) dataObjects.set(OBJECT_TAG.discovery, encodeDiscoveryObject(profile));
  if (secureMessaging) dataObjects.set(OBJECT_TAG.secureMessagingSigner, secureMessaging.signerObject);

  const secureMessagingKey = secureMessaging?.key ?? null;
  return { selectResponse: encodeSelectResponse(profile), credentials, dataObjects, secureMessagingKey };
}
