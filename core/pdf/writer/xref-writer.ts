import { type PDFDict, PDFRawStream, type PDFRef } from 'pdf-lib';

import { assignEntries } from './object-editing';
import type { ObjectSerializer } from './object-serializer';

interface XrefEntry {
  reference: PDFRef;
  offset: number;
}

interface XrefSubsection {
  firstObjectNumber: number;
  entries: XrefEntry[];
}

/** The bytes of a cross-reference stream entry's type, offset and generation number. */
const ENTRY_FIELD_WIDTHS = [1, 4, 2];
const ENTRY_SIZE_BYTES = 7;
const IN_USE_ENTRY_TYPE = 1;

function listSubsections(serializer: ObjectSerializer): XrefSubsection[] {
  const entries = Array.from(serializer.objectOffsets, ([reference, offset]) => ({ reference, offset }));
  entries.sort((first, second) => first.reference.objectNumber - second.reference.objectNumber);
  const subsections: XrefSubsection[] = [];
  for (const entry of entries) {
    const { objectNumber } = entry.reference;
    const subsection = subsections.at(-1);
    if (subsection && subsection.firstObjectNumber + subsection.entries.length === objectNumber) {
      subsection.entries.push(entry);
    } else {
      subsections.push({ firstObjectNumber: objectNumber, entries: [entry] });
    }
  }
  return subsections;
}

function formatTableEntry({ reference, offset }: XrefEntry): string {
  return `${String(offset).padStart(10, '0')} ${String(reference.generationNumber).padStart(5, '0')} n \n`;
}

function writeFileEnd(serializer: ObjectSerializer, xrefOffset: number): void {
  serializer.writeText(`startxref\n${xrefOffset}\n%%EOF\n`);
}

/** Ends the output with a table of the objects written so far: ISO 32000-2 section 7.5.4. */
export function writeXrefTable(serializer: ObjectSerializer, trailer: PDFDict): void {
  const xrefOffset = serializer.offset;
  const subsections = listSubsections(serializer).map(
    ({ firstObjectNumber, entries }) =>
      `${firstObjectNumber} ${entries.length}\n${entries.map(formatTableEntry).join('')}`,
  );
  assignEntries(trailer, { Size: trailer.context.largestObjectNumber + 1 });
  serializer.writeText(
    `xref\n0 1\n0000000000 65535 f \n${subsections.join('')}trailer\n${trailer.toString()}\n`,
  );
  writeFileEnd(serializer, xrefOffset);
}

/** Ends the output with a cross-reference stream, which is never encrypted: ISO 32000-2 section 7.5.8. */
export function writeXrefStream(serializer: ObjectSerializer, trailer: PDFDict): void {
  const xrefOffset = serializer.offset;
  const streamReference = trailer.context.nextRef();
  serializer.objectOffsets.set(streamReference, xrefOffset);
  const subsections = listSubsections(serializer);
  const view = new DataView(new ArrayBuffer(serializer.objectOffsets.size * ENTRY_SIZE_BYTES));
  subsections
    .flatMap(({ entries }) => entries)
    .forEach(({ reference, offset }, index) => {
      view.setUint8(index * ENTRY_SIZE_BYTES, IN_USE_ENTRY_TYPE);
      view.setUint32(index * ENTRY_SIZE_BYTES + 1, offset);
      view.setUint16(index * ENTRY_SIZE_BYTES + 5, reference.generationNumber);
    });
  assignEntries(trailer, {
    Type: 'XRef',
    Size: streamReference.objectNumber + 1,
    W: ENTRY_FIELD_WIDTHS,
    Index: subsections.flatMap(({ firstObjectNumber, entries }) => [firstObjectNumber, entries.length]),
  });
  serializer.writeObject(streamReference, PDFRawStream.of(trailer, new Uint8Array(view.buffer)));
  writeFileEnd(serializer, xrefOffset);
}
