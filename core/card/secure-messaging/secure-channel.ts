import { concatUint8Arrays } from 'uint8array-extras';

import {
  ANY_LENGTH,
  type ApduChannel,
  CLASS_BIT,
  type CommandApdu,
  decodeResponse,
  type ResponseApdu,
} from '@/core/card/apdu';
import { CardError } from '@/core/card/card-error';
import { createStatusError, STATUS_WORD } from '@/core/card/status-word';
import { encodeTlv, getTlvValue } from '@/core/card/tlv';

import { SECURE_MESSAGING_TAG, type SessionCipher } from './session-cipher';

function wrapCommand(cipher: SessionCipher, command: CommandApdu): CommandApdu {
  const header = { ...command, classByte: command.classByte | CLASS_BIT.secureMessaging };
  const objects = [cipher.encryptData('command', command.data ?? new Uint8Array())];
  if (command.expectedLength !== undefined) {
    objects.push(encodeTlv(SECURE_MESSAGING_TAG.expectedLength, [command.expectedLength]));
  }
  const data = cipher.appendMac('command', concatUint8Arrays(objects), header);
  return { ...header, data, expectedLength: ANY_LENGTH };
}

/** The outer status word reports on secure messaging itself. The command's own status word is inside. */
function unwrapResponse(cipher: SessionCipher, response: ResponseApdu): ResponseApdu {
  if (response.statusWord !== STATUS_WORD.success) {
    throw createStatusError('A wrapped command', response.statusWord, 'secureMessagingFailed');
  }
  const objects = cipher.verifyMac('response', response.data);
  const statusBytes = getTlvValue(objects, SECURE_MESSAGING_TAG.statusWord);
  return decodeResponse(concatUint8Arrays([cipher.decryptData('response', objects), statusBytes]));
}

/** SP 800-73-4 Part 2 section 4.2. After any failed exchange the channel discards its keys. */
export function createSecureChannel(plainChannel: ApduChannel, sessionCipher: SessionCipher): ApduChannel {
  let availableCipher: SessionCipher | null = sessionCipher;
  return {
    async sendCommand(command) {
      const cipher = availableCipher;
      if (!cipher) throw new CardError('secureMessagingFailed', 'The session keys were discarded');
      availableCipher = null;
      const response = unwrapResponse(cipher, await plainChannel.sendCommand(wrapCommand(cipher, command)));
      cipher.incrementCounter();
      availableCipher = cipher;
      return response;
    },
  };
}
