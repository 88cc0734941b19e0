import { PdfError } from '@/core/pdf/pdf-error';

import type { IndirectObject } from './indirect-object';
import { decodeLatin1 } from './latin1';
import { ObjectParser } from './object-parser';
import type { ObjectReader } from './object-reader';
import type { StoredStream } from './stored-stream';
import { isNonNegativeInteger } from './xref-section';

type Member = Pick<IndirectObject, 'object' | 'isConforming'>;

/** The members of an object stream, each parsed on first use: ISO 32000-2 section 7.5.7. */
export class ObjectStream {
  private readonly text: string;
  private readonly memberOffsets = new Map<number, number>();
  private readonly members = new Map<number, Member>();

  constructor(
    private readonly reader: ObjectReader,
    private readonly stream: StoredStream,
  ) {
    this.text = decodeLatin1(reader.decodeStream(stream));
    const firstOffset = reader.getNumber(stream.dict, 'First') ?? -1;
    const memberCount = reader.getNumber(stream.dict, 'N') ?? 0;
    const header = this.text.slice(0, Math.max(0, firstOffset)).replace(/%.*/g, '').match(/\d+/g) ?? [];
    for (let index = 0; index < memberCount; index++) {
      const objectNumber = Number(header[2 * index]);
      const offset = firstOffset + Number(header[2 * index + 1]);
      if (
        !isNonNegativeInteger(offset) ||
        offset > this.text.length ||
        this.memberOffsets.has(objectNumber)
      ) {
        throw new PdfError(
          'malformedPdf',
          `the object stream at offset ${stream.dataOffset} has an invalid header`,
        );
      }
      this.memberOffsets.set(objectNumber, offset);
    }
  }

  listObjectNumbers(): number[] {
    return [...this.memberOffsets.keys()];
  }

  getMember(objectNumber: number): Member {
    const cachedMember = this.members.get(objectNumber);
    if (cachedMember) return cachedMember;
    const parser = new ObjectParser(this.text, this.stream.dict.context, this.getMemberOffset(objectNumber));
    const member = { object: parser.parseObject(), isConforming: parser.isConforming };
    this.reader.budget.consume(parser.costBytes);
    this.members.set(objectNumber, member);
    return member;
  }

  /** Returns `length` bytes from the start of a member, which may end earlier or later. */
  readText(objectNumber: number, length: number): string {
    const offset = this.getMemberOffset(objectNumber);
    return this.text.slice(offset, offset + length);
  }

  private getMemberOffset(objectNumber: number): number {
    const offset = this.memberOffsets.get(objectNumber);
    if (offset === undefined) {
      throw new PdfError('malformedPdf', `object ${objectNumber} is missing from its object stream`);
    }
    return offset;
  }
}
