import type { ResponseApdu } from '@/core/card/apdu';
import { STATUS_WORD } from '@/core/card/status-word';

export function createDataResponse(data: Uint8Array): ResponseApdu {
  return { data, statusWord: STATUS_WORD.success };
}

/** `count` fills the low bits of the status words that carry a length or a retry count. */
export function createStatusResponse(statusName: keyof typeof STATUS_WORD, count = 0): ResponseApdu {
  return { data: new Uint8Array(), statusWord: STATUS_WORD[statusName] | count };
}
