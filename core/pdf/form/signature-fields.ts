import { parseDate, type PDFDict } from 'pdf-lib';

import { findAttributeOwner } from '@/core/pdf/pages/page-tree';
import type { ObjectReader } from '@/core/pdf/reader/object-reader';

import type { FieldNode } from './field-tree';

/** What a signature dictionary declares. Nothing in it is verified. */
export interface PdfSignature {
  dictionary: PDFDict;
  byteRange: number[];
  subFilter: string;
  /** `/M`. */
  signingTime: Date | null;
  isDocumentTimestamp: boolean;
  readContents: () => Uint8Array;
}

export interface SignedField {
  field: FieldNode;
  signature: PdfSignature;
}

export function readSignature(reader: ObjectReader, dictionary: PDFDict): PdfSignature {
  const subFilter = reader.getName(dictionary, 'SubFilter') ?? '';
  const signingTime = parseDate(reader.getText(dictionary, 'M') ?? '');
  return {
    dictionary,
    byteRange: reader.getNumbers(dictionary, 'ByteRange'),
    subFilter,
    signingTime: signingTime && !Number.isNaN(signingTime.getTime()) ? signingTime : null,
    isDocumentTimestamp: subFilter === 'ETSI.RFC3161',
    readContents: () => reader.getBytes(dictionary, 'Contents') ?? new Uint8Array(),
  };
}

/** Returns the signature fields that have a value, document timestamps included. */
export function readSignedFields(reader: ObjectReader, fields: readonly FieldNode[]): SignedField[] {
  return fields
    .filter(({ kind }) => kind === 'signature')
    .flatMap((field) => {
      const dictionary = reader.getDictionary(findAttributeOwner(field, 'V'), 'V');
      return dictionary ? [{ field, signature: readSignature(reader, dictionary) }] : [];
    });
}
