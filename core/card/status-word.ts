import { CardError, type CardErrorCode } from './card-error';

/** ISO/IEC 7816-4 section 5.6, as NIST SP 800-73-4 Part 2 uses it. */
export const STATUS_WORD = {
  success: 0x9000,
  /** The low byte is the number of bytes that GET RESPONSE returns. */
  bytesRemaining: 0x6100,
  verificationFailed: 0x6300,
  /** The low nibble is the number of remaining attempts. */
  retriesRemaining: 0x63c0,
  wrongLength: 0x6700,
  secureMessagingUnsupported: 0x6882,
  securityStatusNotSatisfied: 0x6982,
  authenticationBlocked: 0x6983,
  conditionsNotSatisfied: 0x6985,
  secureMessagingObjectMissing: 0x6987,
  secureMessagingObjectIncorrect: 0x6988,
  incorrectData: 0x6a80,
  functionUnsupported: 0x6a81,
  objectNotFound: 0x6a82,
  incorrectParameters: 0x6a86,
  referenceNotFound: 0x6a88,
  /** The low byte is the Le that the card expects. */
  wrongExpectedLength: 0x6c00,
  instructionUnsupported: 0x6d00,
  classUnsupported: 0x6e00,
} as const;

const ERROR_CODE_BY_STATUS_WORD: Partial<Record<number, CardErrorCode>> = {
  [STATUS_WORD.secureMessagingUnsupported]: 'secureMessagingFailed',
  [STATUS_WORD.securityStatusNotSatisfied]: 'cardAccessDenied',
  [STATUS_WORD.authenticationBlocked]: 'cardLocked',
  [STATUS_WORD.conditionsNotSatisfied]: 'cardAccessDenied',
  [STATUS_WORD.secureMessagingObjectMissing]: 'secureMessagingFailed',
  [STATUS_WORD.secureMessagingObjectIncorrect]: 'secureMessagingFailed',
  [STATUS_WORD.functionUnsupported]: 'cardFunctionUnsupported',
  [STATUS_WORD.objectNotFound]: 'cardObjectMissing',
  [STATUS_WORD.instructionUnsupported]: 'cardFunctionUnsupported',
  [STATUS_WORD.classUnsupported]: 'cardFunctionUnsupported',
};

/** Pass `code` where the command gives `statusWord` a more specific meaning than the table's. */
export function createStatusError(
  commandName: string,
  statusWord: number,
  code: CardErrorCode = ERROR_CODE_BY_STATUS_WORD[statusWord] ?? 'cardCommandRejected',
): CardError {
  const statusText = statusWord.toString(16).toUpperCase().padStart(4, '0');
  return new CardError(code, `${commandName} returned status word ${statusText}`, {
    details: { statusWord: statusText },
  });
}

/** Returns x for `63Cx`, and for the `630x` of a YubiKey NEO. Null for any other status word. */
export function parseRetryCount(statusWord: number): number | null {
  const retryCount = statusWord & 0x0f;
  const prefix = statusWord & 0xfff0;
  if (prefix === STATUS_WORD.retriesRemaining) return retryCount;
  return prefix === STATUS_WORD.verificationFailed && retryCount > 0 ? retryCount : null;
}
