import { areUint8ArraysEqual, uint8ArrayToHex } from 'uint8array-extras';

import type { ApduChannel } from '@/core/card/apdu';
import { CardError } from '@/core/card/card-error';
import { AUTHENTICATION_TAG, sendGeneralAuthenticate } from '@/core/card/piv-signature';
import { encodeTlv } from '@/core/card/tlv';
import type { CryptoProvider, EcdhKeyPair } from '@/core/crypto-provider.type';
import { computeDigest } from '@/core/digest';

import { AES_BLOCK_LENGTH } from './aes-cmac';
import type { CipherSuite } from './cipher-suite';
import { type Cvc, parseCvc } from './cvc';
import { createSecureChannel } from './secure-channel';
import { createSessionCipher } from './session-cipher';
import { CONTROL_BYTE, deriveSessionKeys, PARTY_ID_LENGTH } from './session-keys';

export const SECURE_MESSAGING_KEY_REFERENCE = 0x04;

export interface SecureMessaging {
  channel: ApduChannel;
  /** The card has proved that it holds this certificate's private key. The certificate is not yet validated. */
  cvc: Cvc;
  /** SHA-256, in hexadecimal. */
  cvcHash: string;
}

/** The response is `control byte ‖ nonce ‖ cryptogram ‖ CVC`. */
function parseCardResponse(response: Uint8Array, suite: CipherSuite) {
  if (response[0] !== CONTROL_BYTE) {
    throw new CardError(
      'secureMessagingFailed',
      'The control byte of the key establishment response is not zero',
    );
  }
  const cryptogramOffset = 1 + suite.nonceLength;
  const cvcOffset = cryptogramOffset + AES_BLOCK_LENGTH;
  return {
    cardNonce: response.subarray(1, cryptogramOffset),
    cardCryptogram: response.subarray(cryptogramOffset, cvcOffset),
    encodedCvc: response.subarray(cvcOffset),
  };
}

function computeSharedSecret(hostKeyPair: EcdhKeyPair, cvc: Cvc): Uint8Array {
  try {
    return hostKeyPair.computeSharedSecret(cvc.publicPoint);
  } catch (cause) {
    throw new CardError('cardAuthenticationFailed', 'The CVC public point is not on the suite curve', {
      cause,
    });
  }
}

/** The host's side of SP 800-73-4 Part 2 section 4.1. */
export async function establishSecureMessaging(
  crypto: CryptoProvider,
  plainChannel: ApduChannel,
  suite: CipherSuite,
): Promise<SecureMessaging> {
  const hostId = new Uint8Array(PARTY_ID_LENGTH);
  const hostKeyPair = crypto.generateEcdhKeyPair(suite.curve);
  const hostPoint = hostKeyPair.publicPoint;
  const response = await sendGeneralAuthenticate(plainChannel, {
    algorithmId: suite.algorithmId,
    keyReference: SECURE_MESSAGING_KEY_REFERENCE,
    elements: [
      encodeTlv(AUTHENTICATION_TAG.challenge, [CONTROL_BYTE], hostId, hostPoint),
      encodeTlv(AUTHENTICATION_TAG.response),
    ],
  });

  const { cardNonce, cardCryptogram, encodedCvc } = parseCardResponse(response, suite);
  const cvc = parseCvc(encodedCvc);
  const sharedSecret = computeSharedSecret(hostKeyPair, cvc);
  const { keys, cryptogram } = deriveSessionKeys(crypto, {
    suite,
    sharedSecret,
    hostId,
    hostPoint,
    cardNonce,
    encodedCvc,
  });
  sharedSecret.fill(0);
  if (!areUint8ArraysEqual(cardCryptogram, cryptogram)) {
    throw new CardError('cardAuthenticationFailed', 'The key confirmation cryptogram does not match');
  }

  return {
    channel: createSecureChannel(plainChannel, createSessionCipher(crypto, keys)),
    cvc,
    cvcHash: uint8ArrayToHex(computeDigest(crypto, 'sha256', encodedCvc)),
  };
}
