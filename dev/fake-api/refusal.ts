import type { components } from '@/types/api.generated';

export type ErrorCode = components['schemas']['ErrorCode'];

const ERROR_CODES_BY_STATUS: [number, ErrorCode[]][] = [
  [400, ['invalidRequest', 'invalidEmail', 'invalidToken', 'checksumMismatch']],
  [401, ['unauthorized']],
  [402, ['subscriptionExpired']],
  [404, ['notFound']],
  [409, ['idempotencyKeyReused']],
  [413, ['fileSizeExceeded', 'storageQuotaExceeded']],
  [415, ['unsupportedFileType']],
  [422, ['recipientLimitExceeded']],
  [429, ['rateLimited']],
  [500, ['internalError']],
  [503, ['serviceUnavailable']],
];

export const ERROR_CODES = ERROR_CODES_BY_STATUS.flatMap(([, codes]) => codes);

/** An error response of the fake API, with the status that openapi.yaml assigns to its code. */
export class Refusal extends Error {
  readonly httpStatus: number;

  constructor(
    readonly code: ErrorCode,
    message = `The fake API refused the request with ${code}`,
  ) {
    super(message);
    this.httpStatus = ERROR_CODES_BY_STATUS.find(([, codes]) => codes.includes(code))?.[0] ?? 500;
  }
}
