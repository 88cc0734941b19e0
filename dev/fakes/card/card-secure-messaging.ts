import { concatUint8Arrays } from 'uint8array-extras';

import type { CommandApdu, ResponseApdu } from '@/core/card/apdu';
import {
  createSessionCipher,
  SECURE_MESSAGING_TAG,
  type SessionCipher,
} from '@/core/card/secure-messaging/session-cipher';
import { CONTROL_BYTE, deriveSessionKeys, PARTY_ID_LENGTH } from '@/core/card/secure-messaging/session-keys';
import { encodeTlv, encodeUnsignedInteger } from '@/core/card/tlv';
import type { CryptoProvider } from '@/core/crypto-provider.type';

import type { SecureMessagingKey } from './card-personalization';
import { createDataResponse } from './card-response';
import { computeSharedSecret } from './raw-key-operations';

/** The card's side of key establishment. `challenge` is `control byte ‖ host ID ‖ host point`. */
export function answerKeyEstablishment(
  crypto: CryptoProvider,
  { suite, credential, encodedCvc }: SecureMessagingKey,
  challenge: Uint8Array,
): { cipher: SessionCipher; response: Uint8Array } {
  const hostId = challenge.subarray(1, 1 + PARTY_ID_LENGTH);
  const hostPoint = challenge.subarray(1 + PARTY_ID_LENGTH);
  const cardNonce = crypto.getRandomBytes(suite.nonceLength);
  const sharedSecret = computeSharedSecret(suite.curve, credential, hostPoint);
  const session = deriveSessionKeys(crypto, {
    suite,
    sharedSecret,
    hostId,
    hostPoint,
    cardNonce,
    encodedCvc,
  });
  return {
    cipher: createSessionCipher(crypto, session.keys),
    response: concatUint8Arrays([Uint8Array.of(CONTROL_BYTE), cardNonce, session.cryptogram, encodedCvc]),
  };
}

/** Unwraps `command` for `executeCommand`, and wraps the response. Throws when its MAC is wrong. */
export function executeWrappedCommand(
  cipher: SessionCipher,
  command: CommandApdu,
  executeCommand: (command: CommandApdu) => ResponseApdu,
): ResponseApdu {
  const commandObjects = cipher.verifyMac('command', command.data ?? new Uint8Array(), command);
  const { data, statusWord } = executeCommand({
    ...command,
    data: cipher.decryptData('command', commandObjects),
  });
  const responseObjects = concatUint8Arrays([
    cipher.encryptData('response', data),
    encodeTlv(SECURE_MESSAGING_TAG.statusWord, encodeUnsignedInteger(statusWord)),
  ]);
  cipher.incrementCounter();
  return createDataResponse(cipher.appendMac('response', responseObjects));
}
