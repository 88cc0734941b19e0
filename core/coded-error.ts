/** Values that the user-facing message of an error interpolates. */
export type ErrorDetails = Readonly<Record<string, string | number>>;

/** An expected failure. `locales/` maps `code` to the user's words; `message` is for developers. */
export class CodedError<Code extends string = string> extends Error {
  readonly code: Code;
  readonly details: ErrorDetails;

  constructor(code: Code, message: string, options: { cause?: unknown; details?: ErrorDetails } = {}) {
    super(message, { cause: options.cause });
    this.code = code;
    this.details = options.details ?? {};
  }
}

export function isCodedError(error: unknown): error is CodedError {
  return error instanceof CodedError;
}

export function hasErrorCode(error: unknown, code: string): error is CodedError {
  return isCodedError(error) && error.code === code;
}
