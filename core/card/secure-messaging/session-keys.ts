import { concatUint8Arrays, stringToUint8Array } from 'uint8array-extras';

import type { CryptoProvider } from '@/core/crypto-provider.type';
import { computeDigest } from '@/core/digest';

import { computeAesCmac } from './aes-cmac';
import type { CipherSuite } from './cipher-suite';

/** Requests no persistent binding. Host and card both send it. */
export const CONTROL_BYTE = 0x00;
export const PARTY_ID_LENGTH = 8;

const DERIVED_KEY_COUNT = 4;
const TRUNCATED_POINT_LENGTH = 16;
const KEY_CONFIRMATION_LABEL = 'KC_1_V';

export interface SessionKeys {
  commandMacKey: Uint8Array;
  encryptionKey: Uint8Array;
  responseMacKey: Uint8Array;
}

export interface KeyAgreement {
  suite: CipherSuite;
  sharedSecret: Uint8Array;
  hostId: Uint8Array;
  /** The host's ephemeral key: `04 ‖ X ‖ Y`. */
  hostPoint: Uint8Array;
  cardNonce: Uint8Array;
  encodedCvc: Uint8Array;
}

/** The single-step KDF of SP 800-56A section 5.8.1. */
function deriveKeyMaterial(crypto: CryptoProvider, agreement: KeyAgreement, cardId: Uint8Array): Uint8Array {
  const { suite, sharedSecret, hostId, hostPoint, cardNonce } = agreement;
  const otherInfo = [
    new Uint8Array(DERIVED_KEY_COUNT).fill(suite.keyAlgorithmId),
    hostId,
    [CONTROL_BYTE],
    hostPoint.subarray(1, 1 + TRUNCATED_POINT_LENGTH),
    cardId,
    cardNonce,
    [CONTROL_BYTE],
  ].flatMap((field) => [field.length, ...field]);

  let keyMaterial = new Uint8Array();
  for (let counter = 1; keyMaterial.length < DERIVED_KEY_COUNT * suite.keyLength; counter++) {
    const input = Uint8Array.from([0, 0, 0, counter, ...sharedSecret, ...otherInfo]);
    keyMaterial = concatUint8Arrays([keyMaterial, computeDigest(crypto, suite.digestAlgorithm, input)]);
  }
  return keyMaterial;
}

/** SP 800-73-4 Part 2 sections 4.1.6 and 4.1.7. `cryptogram` proves that the card derived the same keys. */
export function deriveSessionKeys(
  crypto: CryptoProvider,
  agreement: KeyAgreement,
): { keys: SessionKeys; cryptogram: Uint8Array } {
  const { suite, hostId, hostPoint, encodedCvc } = agreement;
  const cardId = computeDigest(crypto, 'sha256', encodedCvc).subarray(0, PARTY_ID_LENGTH);
  const keyMaterial = deriveKeyMaterial(crypto, agreement, cardId);
  const getKey = (index: number) =>
    keyMaterial.subarray(index * suite.keyLength, (index + 1) * suite.keyLength);

  const confirmationKey = getKey(0);
  const message = concatUint8Arrays([
    stringToUint8Array(KEY_CONFIRMATION_LABEL),
    cardId,
    hostId,
    hostPoint.subarray(1),
  ]);
  const cryptogram = computeAesCmac(crypto, confirmationKey, message);
  confirmationKey.fill(0);
  return {
    keys: { commandMacKey: getKey(1), encryptionKey: getKey(2), responseMacKey: getKey(3) },
    cryptogram,
  };
}
