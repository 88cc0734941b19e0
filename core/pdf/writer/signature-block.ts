import { format } from 'date-fns/format';
import { type PDFDict, PDFHexString } from 'pdf-lib';
import { uint8ArrayToHex } from 'uint8array-extras';

import type { CryptoProvider } from '@/core/crypto-provider.type';
import { readFieldLock } from '@/core/pdf/form/field-locks';
import type { FieldNode } from '@/core/pdf/form/field-tree';
import { decodeLatin1, encodeLatin1 } from '@/core/pdf/reader/latin1';

import type { DocumentEditor } from './document-editor';
import { createTextString, updateEntries } from './object-editing';
import { serializeRevision } from './revision-writer';

export interface SignatureBlockRequest {
  field: FieldNode;
  signerName: string;
  signingTime: Date;
  /** Qualified names to lock, in addition to those that the field's own `/Lock` covers. */
  lockedFieldNames: readonly string[];
  maxContentsSize: number;
  /** Returns the CMS signature over the existing file followed by `revisionRanges`. */
  createContents: (revisionRanges: Uint8Array[]) => Promise<Uint8Array>;
}

/** Reserves ten digits for each `/ByteRange` value. */
const OFFSET_PLACEHOLDER = 9_999_999_999;
/** `/ByteRange` and the start of `/Contents` lie within this many bytes of the signature object's start. */
const PLACEHOLDER_WINDOW_SIZE = 128;

/** Validators read only one FieldMDP transform, so `lockedFieldNames` is merged with the field's `/Lock`. */
function createFieldMdpReference(
  editor: DocumentEditor,
  request: SignatureBlockRequest,
): PDFDict | undefined {
  const { reader, context, catalog } = editor;
  const { field, lockedFieldNames } = request;
  const lockDictionary = reader.getDictionary(field.dictionary, 'Lock');
  const lock = readFieldLock(reader, lockDictionary);
  if (!lock && lockedFieldNames.length === 0) return undefined;

  const isExclusion = lock?.action === 'exclude';
  const fieldNames = isExclusion
    ? [...lock.fieldNames].filter((name) => !lockedFieldNames.includes(name))
    : [...new Set([...(lock?.fieldNames ?? []), ...lockedFieldNames])];
  const selection =
    isExclusion && fieldNames.length === 0
      ? { Action: 'All' }
      : { Action: isExclusion ? 'Exclude' : 'Include', Fields: fieldNames.map(createTextString) };
  return context.obj({
    Type: 'SigRef',
    TransformMethod: 'FieldMDP',
    TransformParams: {
      Type: 'TransformParams',
      V: '1.2',
      ...selection,
      P: reader.getNumber(lockDictionary, 'P'),
    },
    Data: catalog.reference,
  });
}

function createSignatureDictionary(editor: DocumentEditor, request: SignatureBlockRequest): PDFDict {
  const fieldMdpReference = createFieldMdpReference(editor, request);
  return editor.context.obj({
    ByteRange: [0, OFFSET_PLACEHOLDER, OFFSET_PLACEHOLDER, OFFSET_PLACEHOLDER],
    Contents: PDFHexString.of('00'.repeat(request.maxContentsSize)),
    Type: 'Sig',
    Filter: 'Adobe.PPKLite',
    SubFilter: 'adbe.pkcs7.detached',
    Name: createTextString(request.signerName),
    M: createTextString(`D:${format(request.signingTime, 'yyyyMMddHHmmssxxx').replace(':', "'")}'`),
    Reference: fieldMdpReference && [fieldMdpReference],
  });
}

/** Serializes the editor's changes as one revision, signed in `request.field`: ISO 32000-2 section 12.8.1. */
export async function serializeSignedRevision(
  crypto: CryptoProvider,
  editor: DocumentEditor,
  request: SignatureBlockRequest,
): Promise<Uint8Array> {
  const signatureReference = editor.context.register(createSignatureDictionary(editor, request));
  updateEntries(request.field, { V: signatureReference });
  editor.fonts.embedFonts();
  const revision = serializeRevision(crypto, editor.file);
  const { bytes } = revision;

  const objectIndex = revision.getObjectIndex(signatureReference);
  const objectText = decodeLatin1(bytes.subarray(objectIndex, objectIndex + PLACEHOLDER_WINDOW_SIZE));
  const byteRangeStart = objectText.indexOf('[') + 1;
  const byteRangeEnd = objectText.indexOf(']');
  const gapStart = objectIndex + objectText.indexOf('<', byteRangeEnd);
  const gapEnd = gapStart + 2 * request.maxContentsSize + '<>'.length;
  const sourceSize = editor.file.source.size;
  const byteRange = [0, sourceSize + gapStart, sourceSize + gapEnd, bytes.length - gapEnd];
  bytes.set(
    encodeLatin1(byteRange.join(' ').padEnd(byteRangeEnd - byteRangeStart)),
    objectIndex + byteRangeStart,
  );

  const contents = await request.createContents([bytes.subarray(0, gapStart), bytes.subarray(gapEnd)]);
  if (contents.length > request.maxContentsSize) {
    throw new RangeError(
      `The signature needs ${contents.length} bytes, but maxContentsSize is ${request.maxContentsSize}`,
    );
  }
  bytes.set(encodeLatin1(uint8ArrayToHex(contents)), gapStart + 1);
  return bytes;
}
