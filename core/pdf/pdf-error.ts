import { CodedError } from '@/core/coded-error';

export type PdfErrorCode =
  | 'unsupportedFileType'
  | 'malformedPdf'
  | 'encrypted'
  | 'dynamicXfa'
  | 'fileSizeExceeded'
  | 'pageLimitExceeded';

export class PdfError extends CodedError<PdfErrorCode> {}

/** Returns the result of `read`, or null when it throws `malformedPdf`. */
export function readUnlessMalformed<Result>(read: () => Result): Result | null {
  try {
    return read();
  } catch (error) {
    if (error instanceof PdfError && error.code === 'malformedPdf') return null;
    throw error;
  }
}
