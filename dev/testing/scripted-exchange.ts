import { hexToUint8Array, uint8ArrayToHex } from 'uint8array-extras';

import { createApduChannel } from '@/core/card/apdu';

/** Answers requests with the hexadecimal `responses` in order, then repeats the last. Records the requests. */
export function createScriptedExchange(responses: readonly string[]) {
  const requests: string[] = [];

  function exchange(request: Uint8Array): Promise<Uint8Array> {
    const response = responses[requests.length] ?? responses.at(-1) ?? '';
    requests.push(uint8ArrayToHex(request));
    return Promise.resolve(hexToUint8Array(response));
  }

  const channel = createApduChannel({ transmitApdu: exchange, disconnect: () => Promise.resolve() });
  return { requests, exchange, channel };
}
