import { areUint8ArraysEqual, concatUint8Arrays } from 'uint8array-extras';

import type { CommandApdu } from '@/core/card/apdu';
import { CardError } from '@/core/card/card-error';
import { encodeTlv, findTlv } from '@/core/card/tlv';
import type { CryptoProvider } from '@/core/crypto-provider.type';

import { AES_BLOCK_LENGTH, computeAesCmac, computeCbcMac, PADDING_MARKER, padToBlocks } from './aes-cmac';
import type { SessionKeys } from './session-keys';

/** SP 800-73-4 Part 2 section 4.2.1. */
export const SECURE_MESSAGING_TAG = {
  ciphertext: 0x87,
  mac: 0x8e,
  expectedLength: 0x97,
  statusWord: 0x99,
} as const;

const PADDING_INDICATOR = 0x01;
const MAC_LENGTH = 8;
const MAC_OBJECT_LENGTH = 2 + MAC_LENGTH;
const COUNTER_PREFIX = { command: 0x00, response: 0x80 } as const;

type Direction = 'command' | 'response';

/** The cryptographic state of one session, which is identical on the host and the card. */
export interface SessionCipher {
  /** Returns the ciphertext object, or no bytes when `data` is empty. */
  encryptData(direction: Direction, data: Uint8Array): Uint8Array;
  /** Decrypts the ciphertext object among `objects`. Returns no bytes when there is none. */
  decryptData(direction: Direction, objects: Uint8Array): Uint8Array;
  /** The MAC of a command also covers its `header`. */
  appendMac(direction: Direction, objects: Uint8Array, header?: CommandApdu): Uint8Array;
  /** Returns the objects that precede the MAC. */
  verifyMac(direction: Direction, message: Uint8Array, header?: CommandApdu): Uint8Array;
  /** Called once after each command and its response. */
  incrementCounter(): void;
}

function removePadding(padded: Uint8Array): Uint8Array {
  let markerIndex = padded.length - 1;
  while (padded[markerIndex] === 0x00) markerIndex--;
  if (padded[markerIndex] !== PADDING_MARKER) {
    throw new CardError('secureMessagingFailed', 'The decrypted data has no padding marker');
  }
  return padded.subarray(0, markerIndex);
}

function encodeHeaderBlock({ classByte, instruction, p1, p2 }: CommandApdu): Uint8Array {
  return padToBlocks(Uint8Array.of(classByte, instruction, p1, p2));
}

export function createSessionCipher(crypto: CryptoProvider, keys: SessionKeys): SessionCipher {
  const macKeys = { command: keys.commandMacKey, response: keys.responseMacKey };
  const chainingValues: Record<Direction, Uint8Array> = {
    command: new Uint8Array(AES_BLOCK_LENGTH),
    response: new Uint8Array(AES_BLOCK_LENGTH),
  };
  let counter = 1;

  function computeIv(direction: Direction): Uint8Array {
    const counterBlock = new Uint8Array(AES_BLOCK_LENGTH);
    counterBlock[0] = COUNTER_PREFIX[direction];
    new DataView(counterBlock.buffer).setUint32(AES_BLOCK_LENGTH - 4, counter);
    return computeCbcMac(crypto, keys.encryptionKey, counterBlock);
  }

  function computeNextMacObject(direction: Direction, objects: Uint8Array, header?: CommandApdu): Uint8Array {
    const headerBlocks = header ? [encodeHeaderBlock(header)] : [];
    const message = concatUint8Arrays([chainingValues[direction], ...headerBlocks, objects]);
    chainingValues[direction] = computeAesCmac(crypto, macKeys[direction], message);
    return encodeTlv(SECURE_MESSAGING_TAG.mac, chainingValues[direction].subarray(0, MAC_LENGTH));
  }

  return {
    encryptData(direction, data) {
      if (data.length === 0) return data;
      const ciphertext = crypto.encryptAesCbc(keys.encryptionKey, computeIv(direction), padToBlocks(data));
      return encodeTlv(SECURE_MESSAGING_TAG.ciphertext, [PADDING_INDICATOR], ciphertext);
    },
    decryptData(direction, objects) {
      const ciphertext = findTlv(objects, SECURE_MESSAGING_TAG.ciphertext)?.value.subarray(1);
      if (!ciphertext) return new Uint8Array();
      if (ciphertext.length % AES_BLOCK_LENGTH !== 0) {
        throw new CardError(
          'secureMessagingFailed',
          `Ciphertext length ${ciphertext.length} is not block-aligned`,
        );
      }
      return removePadding(crypto.decryptAesCbc(keys.encryptionKey, computeIv(direction), ciphertext));
    },
    appendMac: (direction, objects, header) =>
      concatUint8Arrays([objects, computeNextMacObject(direction, objects, header)]),
    verifyMac(direction, message, header) {
      const objects = message.subarray(0, -MAC_OBJECT_LENGTH);
      const expectedMacObject = computeNextMacObject(direction, objects, header);
      if (!areUint8ArraysEqual(message.subarray(-MAC_OBJECT_LENGTH), expectedMacObject)) {
        throw new CardError('secureMessagingFailed', `The ${direction} MAC does not match`);
      }
      return objects;
    },
    incrementCounter() {
      counter++;
    },
  };
}
