import { concatUint8Arrays, stringToUint8Array } from 'uint8array-extras';

import {
  createDataView,
  LOCATION_FORMAT_OFFSET,
  TABLE_DIRECTORY_HEADER_SIZE,
  TABLE_RECORD_SIZE,
  type TrueTypeFont,
} from './truetype-font';

/** The tables that ISO 32000-2 section 9.9 requires when the font has them, sorted by tag. */
const EMBEDDED_TAGS = ['cvt ', 'fpgm', 'glyf', 'head', 'hhea', 'hmtx', 'loca', 'maxp', 'prep'];
const TRUETYPE_VERSION = 0x00010000;
const GLYPH_HEADER_SIZE = 10;

const COMPONENT_FLAGS = {
  hasWordArguments: 0x01,
  hasScale: 0x08,
  hasMoreComponents: 0x20,
  hasAxisScales: 0x40,
  hasMatrix: 0x80,
};

function getComponentSize(flags: number): number {
  const untransformedSize = flags & COMPONENT_FLAGS.hasWordArguments ? 8 : 6;
  if (flags & COMPONENT_FLAGS.hasScale) return untransformedSize + 2;
  if (flags & COMPONENT_FLAGS.hasAxisScales) return untransformedSize + 4;
  return flags & COMPONENT_FLAGS.hasMatrix ? untransformedSize + 8 : untransformedSize;
}

function listComponentIds(glyphData: Uint8Array): number[] {
  const view = createDataView(glyphData);
  const componentIds: number[] = [];
  let hasComponent = glyphData.length > 0 && view.getInt16(0) < 0;
  let offset = GLYPH_HEADER_SIZE;
  while (hasComponent) {
    const flags = view.getUint16(offset);
    componentIds.push(view.getUint16(offset + 2));
    offset += getComponentSize(flags);
    hasComponent = (flags & COMPONENT_FLAGS.hasMoreComponents) !== 0;
  }
  return componentIds;
}

/** Returns a copy whose length is a multiple of 4. */
function padBytes(bytes: Uint8Array): Uint8Array {
  return concatUint8Arrays([bytes], Math.ceil(bytes.length / 4) * 4);
}

function computeChecksum(paddedTable: Uint8Array): number {
  const view = createDataView(paddedTable);
  let sum = 0;
  for (let offset = 0; offset < paddedTable.length; offset += 4) sum = (sum + view.getUint32(offset)) >>> 0;
  return sum;
}

function serializeTables(tables: readonly { tag: string; bytes: Uint8Array }[]): Uint8Array {
  const directory = new Uint8Array(TABLE_DIRECTORY_HEADER_SIZE + tables.length * TABLE_RECORD_SIZE);
  const view = createDataView(directory);
  const entrySelector = Math.floor(Math.log2(tables.length));
  const searchRange = 2 ** entrySelector * TABLE_RECORD_SIZE;
  view.setUint32(0, TRUETYPE_VERSION);
  view.setUint16(4, tables.length);
  view.setUint16(6, searchRange);
  view.setUint16(8, entrySelector);
  view.setUint16(10, tables.length * TABLE_RECORD_SIZE - searchRange);

  const chunks: Uint8Array[] = [directory];
  let tableOffset = directory.length;
  for (const [index, { tag, bytes }] of tables.entries()) {
    const paddedTable = padBytes(bytes);
    const recordOffset = TABLE_DIRECTORY_HEADER_SIZE + index * TABLE_RECORD_SIZE;
    directory.set(stringToUint8Array(tag), recordOffset);
    view.setUint32(recordOffset + 4, computeChecksum(paddedTable));
    view.setUint32(recordOffset + 8, tableOffset);
    view.setUint32(recordOffset + 12, bytes.length);
    chunks.push(paddedTable);
    tableOffset += paddedTable.length;
  }
  return concatUint8Arrays(chunks);
}

/**
 * Returns a font program with the outlines of `glyphIds` only. Glyph ids keep their values.
 * The subsetter of @pdf-lib/fontkit 1.1.1 corrupts fonts that have odd-length glyphs, as Source Sans 3 does.
 */
export function createFontSubset(font: TrueTypeFont, glyphIds: Iterable<number>): Uint8Array {
  const includedIds = new Set([0, ...glyphIds]);
  // A Set's iterator also visits members added during the loop, which covers nested composites.
  for (const glyphId of includedIds) {
    for (const componentId of listComponentIds(font.getGlyphData(glyphId))) includedIds.add(componentId);
  }

  const glyphCount = font.getGlyphCount();
  const glyphs: Uint8Array[] = [];
  const locations = new DataView(new ArrayBuffer(4 * (glyphCount + 1)));
  let endOffset = 0;
  for (let glyphId = 0; glyphId < glyphCount; glyphId++) {
    if (includedIds.has(glyphId)) {
      const glyph = padBytes(font.getGlyphData(glyphId));
      glyphs.push(glyph);
      endOffset += glyph.length;
    }
    locations.setUint32(4 * (glyphId + 1), endOffset);
  }

  const head = Uint8Array.from(font.getTable('head'));
  createDataView(head).setUint16(LOCATION_FORMAT_OFFSET, 1);
  const tables = new Map(font.tables)
    .set('head', head)
    .set('glyf', concatUint8Arrays(glyphs))
    .set('loca', new Uint8Array(locations.buffer));
  return serializeTables(
    EMBEDDED_TAGS.flatMap((tag) => {
      const bytes = tables.get(tag);
      return bytes ? [{ tag, bytes }] : [];
    }),
  );
}
