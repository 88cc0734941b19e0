import { concatUint8Arrays } from 'uint8array-extras';

import { CLASS_BIT, type CommandApdu, INSTRUCTION, type ResponseApdu } from '@/core/card/apdu';
import { encodeUnsignedInteger } from '@/core/card/tlv';

import { createStatusResponse } from './card-response';

const MAX_RESPONSE_LENGTH = 256;

/** Parses the four cases of a short APDU. Null when its length fields do not match its length. */
function decodeShortCommand(bytes: Uint8Array): CommandApdu | null {
  const [classByte = 0, instruction = 0, p1 = 0, p2 = 0, lengthByte, ...body] = bytes;
  const header = { classByte, instruction, p1, p2 };
  if (bytes.length < 4) return null;
  if (body.length === 0) return { ...header, expectedLength: lengthByte };
  if (!lengthByte || body.length < lengthByte || body.length > lengthByte + 1) return null;
  return { ...header, data: Uint8Array.from(body.slice(0, lengthByte)), expectedLength: body[lengthByte] };
}

/** The card's side of command chaining and GET RESPONSE. `executeCommand` receives whole commands. */
export function createCardApduLayer(
  executeCommand: (command: CommandApdu) => ResponseApdu,
): (commandBytes: Uint8Array) => Uint8Array {
  let chainedData: Uint8Array[] = [];
  let pendingResponse: ResponseApdu | null = null;

  /** A command without Le, as T=0 sends it, gets none of its data until GET RESPONSE. */
  function sendResponsePart(response: ResponseApdu, expectedLength: number | undefined): ResponseApdu {
    const partLength = expectedLength === 0 ? MAX_RESPONSE_LENGTH : (expectedLength ?? 0);
    const remainingData = response.data.subarray(partLength);
    if (remainingData.length === 0) return response;
    pendingResponse = { ...response, data: remainingData };
    const announcedLength = remainingData.length < MAX_RESPONSE_LENGTH ? remainingData.length : 0;
    return {
      ...createStatusResponse('bytesRemaining', announcedLength),
      data: response.data.subarray(0, partLength),
    };
  }

  function processCommand(command: CommandApdu): ResponseApdu {
    const previousResponse = pendingResponse;
    const dataParts = [...chainedData, command.data ?? new Uint8Array()];
    pendingResponse = null;
    chainedData = [];

    if (command.classByte & CLASS_BIT.chaining) {
      if (command.expectedLength !== undefined) return createStatusResponse('wrongLength');
      chainedData = dataParts;
      return createStatusResponse('success');
    }
    const response =
      command.instruction === INSTRUCTION.getResponse
        ? (previousResponse ?? createStatusResponse('conditionsNotSatisfied'))
        : executeCommand({ ...command, data: concatUint8Arrays(dataParts) });
    return sendResponsePart(response, command.expectedLength);
  }

  return (commandBytes) => {
    const command = decodeShortCommand(commandBytes);
    const { data, statusWord } = command ? processCommand(command) : createStatusResponse('wrongLength');
    return Uint8Array.of(...data, ...encodeUnsignedInteger(statusWord));
  };
}
