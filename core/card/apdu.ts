import { concatUint8Arrays } from 'uint8array-extras';

import { CardError } from './card-error';
import type { CardConnection } from './card-transport.type';
import { splitIntoChunks } from './chunks';
import { createStatusError, STATUS_WORD } from './status-word';

export const INSTRUCTION = {
  verify: 0x20,
  generalAuthenticate: 0x87,
  select: 0xa4,
  getResponse: 0xc0,
  getData: 0xcb,
} as const;

export const CLASS_BIT = { secureMessaging: 0x0c, chaining: 0x10 } as const;

/** As Le, zero requests up to 256 bytes. */
export const ANY_LENGTH = 0x00;

export interface CommandApdu {
  classByte: number;
  instruction: number;
  p1: number;
  p2: number;
  data?: Uint8Array;
  /** Le. Absent when the command returns no data. */
  expectedLength?: number;
}

export interface ResponseApdu {
  data: Uint8Array;
  statusWord: number;
}

/** Exchanges commands and responses of any length. */
export interface ApduChannel {
  sendCommand(command: CommandApdu): Promise<ResponseApdu>;
}

const MAX_SHORT_DATA_LENGTH = 255;
/** Allows 64 KB in full parts; the largest PIV object has under 13 KB. */
const MAX_RESPONSE_PART_COUNT = 256;
const GET_RESPONSE: CommandApdu = {
  classByte: 0x00,
  instruction: INSTRUCTION.getResponse,
  p1: 0x00,
  p2: 0x00,
};

function encodeCommand({ classByte, instruction, p1, p2, data, expectedLength }: CommandApdu): Uint8Array {
  const dataField = data?.length ? [data.length, ...data] : [];
  const lengthField = expectedLength === undefined ? [] : [expectedLength];
  return Uint8Array.from([classByte, instruction, p1, p2, ...dataField, ...lengthField]);
}

export function decodeResponse(bytes: Uint8Array): ResponseApdu {
  const [sw1, sw2] = bytes.subarray(-2);
  if (sw1 === undefined || sw2 === undefined) {
    throw new CardError('cardResponseMalformed', `A response of ${bytes.length} bytes has no status word`);
  }
  return { data: bytes.subarray(0, -2), statusWord: (sw1 << 8) | sw2 };
}

async function transmitShortApdu(connection: CardConnection, command: CommandApdu): Promise<ResponseApdu> {
  const response = decodeResponse(await connection.transmitApdu(encodeCommand(command)));
  const hasWrongLength = (response.statusWord & 0xff00) === STATUS_WORD.wrongExpectedLength;
  // A repeated VERIFY could consume a second PIN attempt.
  if (!hasWrongLength || command.instruction === INSTRUCTION.verify) return response;
  const correctedCommand = { ...command, expectedLength: response.statusWord & 0xff };
  return decodeResponse(await connection.transmitApdu(encodeCommand(correctedCommand)));
}

/** Sends `command` with command chaining, and collects its response with GET RESPONSE. */
async function exchangeCommand(connection: CardConnection, command: CommandApdu): Promise<ResponseApdu> {
  const chunkLength = connection.maxCommandDataLength ?? MAX_SHORT_DATA_LENGTH;
  const { leadingChunks, lastChunk } = splitIntoChunks(command.data ?? new Uint8Array(), chunkLength);
  for (const data of leadingChunks) {
    const classByte = command.classByte | CLASS_BIT.chaining;
    const reply = await transmitShortApdu(connection, {
      ...command,
      classByte,
      data,
      expectedLength: undefined,
    });
    if (reply.statusWord !== STATUS_WORD.success) return reply;
  }

  let response = await transmitShortApdu(connection, { ...command, data: lastChunk });
  const parts = [response.data];
  while ((response.statusWord & 0xff00) === STATUS_WORD.bytesRemaining) {
    if (parts.length > MAX_RESPONSE_PART_COUNT) {
      throw new CardError('cardResponseMalformed', `The response exceeds ${MAX_RESPONSE_PART_COUNT} parts`);
    }
    response = await transmitShortApdu(connection, {
      ...GET_RESPONSE,
      expectedLength: response.statusWord & 0xff,
    });
    parts.push(response.data);
  }
  return { data: concatUint8Arrays(parts), statusWord: response.statusWord };
}

export function createApduChannel(connection: CardConnection): ApduChannel {
  return { sendCommand: (command) => exchangeCommand(connection, command) };
}

/** Throws the typed error of any status word but 9000. */
export function getResponseData(commandName: string, response: ResponseApdu): Uint8Array {
  if (response.statusWord !== STATUS_WORD.success) throw createStatusError(commandName, response.statusWord);
  return response.data;
}
