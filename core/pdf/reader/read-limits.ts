import { PdfError } from '@/core/pdf/pdf-error';

const MEBIBYTE = 1024 * 1024;

export const MAX_XREF_SECTION_COUNT = 500;
export const MAX_XREF_ENTRY_COUNT = 2_000_000;
export const MAX_OBJECT_SIZE_BYTES = 8 * MEBIBYTE;
export const MAX_OBJECT_ELEMENT_COUNT = 250_000;
export const MAX_DECODED_STREAM_SIZE_BYTES = 16 * MEBIBYTE;

export const MAX_NESTING_DEPTH = 100;
const MAX_WORK_BYTES = 128 * MEBIBYTE;

export function assertNestingDepth(depth: number): void {
  if (depth > MAX_NESTING_DEPTH) {
    throw new PdfError('malformedPdf', `nesting depth ${depth} exceeds ${MAX_NESTING_DEPTH}`);
  }
}

/** Bounds the total work on one file, which many objects that are each within the limits could inflate. */
export class WorkBudget {
  private consumedByteCount = 0;

  constructor(private readonly maxByteCount = MAX_WORK_BYTES) {}

  consume(byteCount: number): void {
    this.consumedByteCount += byteCount;
    if (this.consumedByteCount > this.maxByteCount) {
      throw new PdfError('malformedPdf', `reading the file processes more than ${this.maxByteCount} bytes`);
    }
  }
}
