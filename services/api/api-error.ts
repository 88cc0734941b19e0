import { CodedError } from '@/core/coded-error';
import type { ApiErrorCode } from '@/types/api.type';

export class ApiError extends CodedError<ApiErrorCode> {
  /** Null when no response arrived. */
  readonly httpStatus: number | null;

  constructor(code: ApiErrorCode, message: string, options: { httpStatus?: number; cause?: unknown } = {}) {
    super(code, message, { cause: options.cause });
    this.httpStatus = options.httpStatus ?? null;
  }
}
