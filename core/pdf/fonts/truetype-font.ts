import { uint8ArrayToString } from 'uint8array-extras';

export const TABLE_DIRECTORY_HEADER_SIZE = 12;
export const TABLE_RECORD_SIZE = 16;
/** The offset of `indexToLocFormat` in the `head` table. */
export const LOCATION_FORMAT_OFFSET = 50;

const SEGMENT_MAP_FORMAT = 4;

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Reads what embedding needs from the app's bundled TrueType font. Offsets follow OpenType 1.9. */
export class TrueTypeFont {
  readonly tables = new Map<string, Uint8Array>();

  constructor(bytes: Uint8Array) {
    const view = createDataView(bytes);
    for (let index = 0; index < view.getUint16(4); index++) {
      const recordOffset = TABLE_DIRECTORY_HEADER_SIZE + index * TABLE_RECORD_SIZE;
      const tag = uint8ArrayToString(bytes.subarray(recordOffset, recordOffset + 4));
      const tableOffset = view.getUint32(recordOffset + 8);
      this.tables.set(tag, bytes.subarray(tableOffset, tableOffset + view.getUint32(recordOffset + 12)));
    }
  }

  getTable(tag: string): Uint8Array {
    const table = this.tables.get(tag);
    if (!table) throw new Error(`The font has no "${tag}" table`);
    return table;
  }

  getGlyphCount(): number {
    return this.getView('maxp').getUint16(4);
  }

  /** Returns `[xMin, yMin, xMax, yMax]` in ems. */
  getBoundingBox(): number[] {
    return [36, 38, 40, 42].map((offset) => this.convertToEms(this.getView('head').getInt16(offset)));
  }

  /** Returns 0, the missing glyph, when the font lacks `codePoint`. */
  getGlyphId(codePoint: number): number {
    const view = this.getSegmentMap();
    const arraySize = view.getUint16(6);
    for (let offset = 0; offset < arraySize; offset += 2) {
      if (codePoint > view.getUint16(14 + offset)) continue;
      const startCode = view.getUint16(16 + arraySize + offset);
      if (codePoint < startCode) return 0;
      const idDelta = view.getUint16(16 + 2 * arraySize + offset);
      const rangeEntryOffset = 16 + 3 * arraySize + offset;
      const idRangeOffset = view.getUint16(rangeEntryOffset);
      if (idRangeOffset === 0) return (codePoint + idDelta) & 0xffff;
      const glyphId = view.getUint16(rangeEntryOffset + idRangeOffset + 2 * (codePoint - startCode));
      return glyphId === 0 ? 0 : (glyphId + idDelta) & 0xffff;
    }
    return 0;
  }

  /** In ems. */
  getAdvanceWidth(glyphId: number): number {
    const metricCount = this.getView('hhea').getUint16(34);
    return this.convertToEms(this.getView('hmtx').getUint16(4 * Math.min(glyphId, metricCount - 1)));
  }

  getGlyphData(glyphId: number): Uint8Array {
    const locations = this.getView('loca');
    const hasLongOffsets = this.getView('head').getUint16(LOCATION_FORMAT_OFFSET) === 1;
    const getOffset = (index: number) =>
      hasLongOffsets ? locations.getUint32(4 * index) : 2 * locations.getUint16(2 * index);
    return this.getTable('glyf').subarray(getOffset(glyphId), getOffset(glyphId + 1));
  }

  private getView(tag: string): DataView {
    return createDataView(this.getTable(tag));
  }

  private convertToEms(fontUnits: number): number {
    return fontUnits / this.getView('head').getUint16(18);
  }

  private getSegmentMap(): DataView {
    const view = this.getView('cmap');
    for (let index = 0; index < view.getUint16(2); index++) {
      const subtable = createDataView(this.getTable('cmap').subarray(view.getUint32(8 + 8 * index)));
      if (subtable.getUint16(0) === SEGMENT_MAP_FORMAT) return subtable;
    }
    throw new Error(`The font has no cmap subtable of format ${SEGMENT_MAP_FORMAT}`);
  }
}
