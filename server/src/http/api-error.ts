import type { ApiSchemas } from './api-schemas.js';

type ErrorCode = ApiSchemas['ErrorCode'];

const HTTP_STATUS_BY_CODE: Record<ErrorCode, number> = {
  invalidRequest: 400,
  invalidEmail: 400,
  invalidToken: 400,
  checksumMismatch: 400,
  unauthorized: 401,
  subscriptionExpired: 402,
  notFound: 404,
  idempotencyKeyReused: 409,
  fileSizeExceeded: 413,
  storageQuotaExceeded: 413,
  unsupportedFileType: 415,
  recipientLimitExceeded: 422,
  rateLimited: 429,
  internalError: 500,
  serviceUnavailable: 503,
};

/** An error whose code and message are sent to the client. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly httpStatus: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
    this.httpStatus = HTTP_STATUS_BY_CODE[code];
  }
}
