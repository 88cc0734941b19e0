import { concatUint8Arrays } from 'uint8array-extras';

import { CardError } from '@/core/card/card-error';

import type { UsbBulkPipe } from './usb-host.type';

/** USB CCID 1.1 section 6.1. */
export const CCID_REQUEST = {
  setParameters: 0x61,
  powerOn: 0x62,
  powerOff: 0x63,
  getSlotStatus: 0x65,
  transferBlock: 0x6f,
} as const;

/** The bStatus byte of a reply (section 6.2.6). */
export const CCID_STATUS = { cardMask: 0x03, cardAbsent: 0x02, failed: 0x40, timeExtension: 0x80 } as const;

export const CCID_HEADER_LENGTH = 10;

const MAX_PAYLOAD_LENGTH = 65_544;
/** Covers an RSA-3072 signature on a slow card. Each time extension starts it again. */
const TRANSFER_TIMEOUT_MS = 15_000;
/** Bounds the partial transfers, time extensions and stale replies of one request together. */
const MAX_READ_COUNT = 200;

export interface CcidMessage {
  messageType: number;
  sequenceNumber: number;
  /** Up to three bytes. In a reply they are bStatus, bError and one that depends on the type. */
  parameters: readonly number[];
  payload: Uint8Array;
}

export interface CcidReply {
  isCardPresent: boolean;
  /** bError. Null when the request succeeded. */
  errorCode: number | null;
  payload: Uint8Array;
}

export interface CcidChannel {
  sendRequest(messageType: number, parameters?: readonly number[], payload?: Uint8Array): Promise<CcidReply>;
}

/** Addresses slot 0. */
export function encodeCcidMessage({
  messageType,
  sequenceNumber,
  parameters,
  payload,
}: CcidMessage): Uint8Array {
  const header = new Uint8Array(CCID_HEADER_LENGTH);
  header[0] = messageType;
  new DataView(header.buffer).setUint32(1, payload.length, true);
  header.set([sequenceNumber, ...parameters], 6);
  return concatUint8Arrays([header, payload]);
}

/** Returns null while `bytes` holds only the start of a message. */
export function decodeCcidMessage(bytes: Uint8Array): CcidMessage | null {
  if (bytes.length < CCID_HEADER_LENGTH) return null;
  const header = new DataView(bytes.buffer, bytes.byteOffset, CCID_HEADER_LENGTH);
  const payloadLength = header.getUint32(1, true);
  if (payloadLength > MAX_PAYLOAD_LENGTH) {
    throw new CardError('readerFailure', `payloadLength ${payloadLength} exceeds ${MAX_PAYLOAD_LENGTH}`);
  }
  if (bytes.length < CCID_HEADER_LENGTH + payloadLength) return null;
  return {
    messageType: header.getUint8(0),
    sequenceNumber: header.getUint8(6),
    parameters: [...bytes.subarray(7, CCID_HEADER_LENGTH)],
    payload: bytes.subarray(CCID_HEADER_LENGTH, CCID_HEADER_LENGTH + payloadLength),
  };
}

async function readReply(pipe: UsbBulkPipe, sequenceNumber: number): Promise<CcidReply> {
  let receivedBytes = new Uint8Array();
  for (let readCount = 0; readCount < MAX_READ_COUNT; readCount++) {
    receivedBytes = concatUint8Arrays([receivedBytes, await pipe.readBulk(TRANSFER_TIMEOUT_MS)]);
    const message = decodeCcidMessage(receivedBytes);
    if (!message) continue;
    receivedBytes = new Uint8Array();

    const [status = 0, errorCode = 0] = message.parameters;
    if (message.sequenceNumber !== sequenceNumber || status & CCID_STATUS.timeExtension) continue;
    return {
      isCardPresent: (status & CCID_STATUS.cardMask) !== CCID_STATUS.cardAbsent,
      errorCode: status & CCID_STATUS.failed ? errorCode : null,
      payload: message.payload,
    };
  }
  throw new CardError(
    'readerFailure',
    `Request ${sequenceNumber} has no reply after ${MAX_READ_COUNT} reads`,
  );
}

export function createCcidChannel(pipe: UsbBulkPipe): CcidChannel {
  let requestCount = 0;
  return {
    async sendRequest(messageType, parameters = [], payload = new Uint8Array()) {
      const sequenceNumber = requestCount++ % 256;
      const request = encodeCcidMessage({ messageType, sequenceNumber, parameters, payload });
      try {
        await pipe.writeBulk(request, TRANSFER_TIMEOUT_MS);
        return await readReply(pipe, sequenceNumber);
      } catch (cause) {
        if (cause instanceof CardError) throw cause;
        throw new CardError('cardRemoved', `The bulk transfer of request ${sequenceNumber} failed`, {
          cause,
        });
      }
    },
  };
}

/** Throws unless the card is present and the request succeeded. */
export function getReplyPayload({ isCardPresent, errorCode, payload }: CcidReply): Uint8Array {
  if (!isCardPresent) throw new CardError('cardRemoved', 'The reader reports an empty slot');
  if (errorCode !== null) throw new CardError('readerFailure', `The reader reports bError ${errorCode}`);
  return payload;
}
