import type { ByteSource } from '@/core/byte-source';
import { PdfError } from '@/core/pdf/pdf-error';

import { ObjectReader } from './object-reader';
import { MAX_XREF_SECTION_COUNT } from './read-limits';
import { findFirstMatch, findMatches, readLatin1, type SourceMatch } from './source-search';
import { assertEntryCount, FREE_ENTRY, type XrefEntry } from './xref-index';
import { readXrefSection, type XrefInput, type XrefSection } from './xref-section';

/** Acrobat accepts a header anywhere in the first 1,024 bytes. */
const HEADER_WINDOW_SIZE_BYTES = 1024 + '%PDF-'.length;
const TAIL_WINDOW_SIZES_BYTES = [256, 64 * 1024];
/** Some writers state the offset of the line break before a section. */
const MAX_OFFSET_ERROR = '\r\n'.length;

export const END_MARKER_PATTERN = /startxref\s{1,32}(\d{1,10})\s{0,32}%%EOF/g;

/** Where one revision lies in the file, and the cross-reference sections that it sees. */
export interface RevisionLayout {
  headSection: XrefSection;
  /** The sections that this revision added, newest first. A linearized file starts with two. */
  ownSections: XrefSection[];
  /** The offset just after `%%EOF`. */
  endOffset: number;
  previous: RevisionLayout | null;
}

export function findHeaderOffset(source: ByteSource): number {
  const headerOffset = readLatin1(source, 0, HEADER_WINDOW_SIZE_BYTES).indexOf('%PDF-');
  if (headerOffset >= 0) return headerOffset;
  const hasEofMarker = readLatin1(source, Math.max(0, source.size - 8), 8).includes('%%EOF');
  throw new PdfError(hasEofMarker ? 'malformedPdf' : 'unsupportedFileType', 'the file has no %PDF- header');
}

function findLastXrefOffset(source: ByteSource): number {
  for (const windowSize of TAIL_WINDOW_SIZES_BYTES) {
    const marker = [...findMatches(source, END_MARKER_PATTERN, Math.max(0, source.size - windowSize))].pop();
    if (marker) return Number(marker.groups[0]);
  }
  throw new PdfError('malformedPdf', 'the file does not end with startxref and %%EOF');
}

/** Follows `/Prev` from the last section, and returns the sections oldest first. */
function readSectionChain(input: XrefInput): XrefSection[] {
  const reader = new ObjectReader(input.budget);
  const sections = new Map<number, XrefSection>();
  let entryCount = 0;
  let offset = findLastXrefOffset(input.source);
  while (offset !== 0) {
    if (sections.has(offset) || sections.size === MAX_XREF_SECTION_COUNT) {
      throw new PdfError(
        'malformedPdf',
        `the /Prev chain loops or exceeds ${MAX_XREF_SECTION_COUNT} sections`,
      );
    }
    const section = readXrefSection(input, offset);
    sections.set(offset, section);
    for (const index of section.indexes) entryCount += index.entryCount;
    assertEntryCount(entryCount);
    offset = reader.getNumber(section.trailer, 'Prev') ?? 0;
  }
  return [...sections.values()].reverse();
}

/**
 * Returns the latest revision's layout. A section ends a revision only if the next `startxref` names it,
 * so a revision always equals the document that a viewer shows when the file is cut at its `endOffset`.
 */
export function readLatestLayout(input: XrefInput): RevisionLayout {
  let layout: RevisionLayout | null = null;
  let marker: SourceMatch | null = null;
  let ownSections: XrefSection[] = [];
  for (const section of readSectionChain(input)) {
    ownSections.unshift(section);
    if (!marker || marker.startOffset < section.endOffset) {
      marker = findFirstMatch(input.source, END_MARKER_PATTERN, section.endOffset);
    }
    if (!marker) break;
    if (Math.abs(Number(marker.groups[0]) - section.relativeOffset) > MAX_OFFSET_ERROR) continue;
    layout = { headSection: section, ownSections, endOffset: marker.endOffset, previous: layout };
    ownSections = [];
  }
  if (!layout || ownSections.length > 0) {
    throw new PdfError('malformedPdf', 'the last cross-reference section is not followed by its startxref');
  }
  return layout;
}

/** Returns the entry that `layout` itself adds. A hybrid table marks the objects of its stream as free. */
function findOwnEntry(layout: RevisionLayout, objectNumber: number): XrefEntry | undefined {
  for (const section of layout.ownSections) {
    let isFree = false;
    for (const index of section.indexes) {
      const entry = index.findEntry(objectNumber);
      if (entry === FREE_ENTRY) isFree = true;
      else if (entry) return entry;
    }
    if (isFree) return FREE_ENTRY;
  }
  return undefined;
}

export function listOwnObjectNumbers(layout: RevisionLayout): number[] {
  return layout.ownSections.flatMap(({ indexes }) => indexes.flatMap((index) => index.listObjectNumbers()));
}

/** Returns the entry that applies in `layout`, and the revision that wrote it. */
export function findEntry(
  layout: RevisionLayout,
  objectNumber: number,
): { entry: XrefEntry; definingLayout: RevisionLayout } {
  const entry = findOwnEntry(layout, objectNumber);
  if (!entry && layout.previous) return findEntry(layout.previous, objectNumber);
  return { entry: entry ?? FREE_ENTRY, definingLayout: layout };
}
