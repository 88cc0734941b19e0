import { PdfError } from '@/core/pdf/pdf-error';

export const MAX_FILE_SIZE_BYTES = 50 * 1024 * 1024;
export const MAX_PAGE_COUNT = 200;

export function assertFileSizeWithinLimit(size: number): void {
  if (size > MAX_FILE_SIZE_BYTES) {
    throw new PdfError('fileSizeExceeded', `size ${size} exceeds ${MAX_FILE_SIZE_BYTES} bytes`);
  }
}
