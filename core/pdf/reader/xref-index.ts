import { PdfError } from '@/core/pdf/pdf-error';

import { MAX_XREF_ENTRY_COUNT } from './read-limits';

/** `offset` counts from the start of the file. */
export type XrefEntry =
  | { type: 'free' }
  | { type: 'uncompressed'; offset: number; generationNumber: number }
  | { type: 'compressed'; streamObjectNumber: number };

export const FREE_ENTRY: XrefEntry = { type: 'free' };

/** Consecutive entries. They are decoded on demand, so opening a file does not visit each of them. */
export interface XrefSubsection {
  firstObjectNumber: number;
  entryCount: number;
  readEntry: (entryIndex: number) => XrefEntry;
}

/** The entries of one cross-reference table or stream. */
export class XrefIndex {
  private readonly subsections: XrefSubsection[];
  readonly entryCount: number = 0;
  readonly largestObjectNumber: number = 0;

  constructor(subsections: XrefSubsection[]) {
    this.subsections = subsections
      .filter(({ entryCount }) => entryCount > 0)
      .sort((first, second) => first.firstObjectNumber - second.firstObjectNumber);
    for (const { firstObjectNumber, entryCount } of this.subsections) {
      // Viewers disagree about which of two entries applies. Object 0 is never in use.
      if (Math.max(firstObjectNumber, 1) <= this.largestObjectNumber) {
        throw new PdfError('malformedPdf', `object ${firstObjectNumber} has two entries in one section`);
      }
      this.largestObjectNumber = firstObjectNumber + entryCount - 1;
      this.entryCount += entryCount;
    }
    assertEntryCount(this.entryCount);
  }

  findEntry(objectNumber: number): XrefEntry | undefined {
    let lowIndex = 0;
    let highIndex = this.subsections.length - 1;
    while (lowIndex <= highIndex) {
      const middleIndex = (lowIndex + highIndex) >> 1;
      const subsection = this.subsections[middleIndex];
      if (!subsection) break;
      const entryIndex = objectNumber - subsection.firstObjectNumber;
      if (entryIndex < 0) highIndex = middleIndex - 1;
      else if (entryIndex >= subsection.entryCount) lowIndex = middleIndex + 1;
      else return subsection.readEntry(entryIndex);
    }
    return undefined;
  }

  listObjectNumbers(): number[] {
    return this.subsections.flatMap(({ firstObjectNumber, entryCount }) =>
      Array.from({ length: entryCount }, (_element, entryIndex) => firstObjectNumber + entryIndex),
    );
  }
}

export function assertEntryCount(entryCount: number): void {
  if (entryCount > MAX_XREF_ENTRY_COUNT) {
    throw new PdfError(
      'malformedPdf',
      `${entryCount} cross-reference entries exceed ${MAX_XREF_ENTRY_COUNT}`,
    );
  }
}

/** Some writers mark an unused object as in use at offset 0. */
export function createUncompressedEntry(
  headerOffset: number,
  relativeOffset: number,
  generationNumber: number,
): XrefEntry {
  if (relativeOffset === 0) return FREE_ENTRY;
  return { type: 'uncompressed', offset: headerOffset + relativeOffset, generationNumber };
}

export function getGenerationNumber(entry: XrefEntry): number {
  return entry.type === 'uncompressed' ? entry.generationNumber : 0;
}
