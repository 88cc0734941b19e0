import { PDFDict, PDFDocument, PDFRef } from 'pdf-lib';

import { createMemorySource } from '@/core/byte-source';
import { readPages } from '@/core/pdf/pages/page-tree';
import { nodeCrypto } from '@/dev/fakes/node-crypto';
import {
  appendRawRevision,
  buildRawPdf,
  editPdfText,
  formatFlateStream,
  formatStream,
  OBJECT_STREAM_NUMBER,
  openBytes,
  replaceLastText,
} from '@/dev/testing/raw-pdf';

import { encodeLatin1 } from './latin1';
import { openPdf } from './pdf-file';
import { MAX_DECODED_STREAM_SIZE_BYTES, MAX_XREF_SECTION_COUNT } from './read-limits';

/** Returns the text of object 10 in each revision. */
function readVersions(bytes: Uint8Array): (string | undefined)[] {
  return openBytes(bytes).revisions.map((revision) => revision.resolveText(PDFRef.of(10)));
}

describe('openPdf', () => {
  const original = buildRawPdf({ 10: '(first)' });

  it('reads each revision as it was saved', () => {
    const bytes = appendRawRevision(appendRawRevision(original, { 10: '(second)' }), { 10: null });

    expect(readVersions(bytes)).toEqual(['first', 'second', undefined]);
  });

  it('prefers a later entry to a member of an object stream', () => {
    const bytes = appendRawRevision(buildRawPdf({}, { compressedObjects: { 10: '(first)' } }), {
      10: '(second)',
    });

    expect(readVersions(bytes)).toEqual(['first', 'second']);
  });

  it('finds the objects that a hybrid table leaves to its stream', () => {
    const streamFile = buildRawPdf({}, { compressedObjects: { 10: '(hidden)' } });
    const trailer = `/XRefStm ${openBytes(streamFile).latestRevision.xrefOffset}`;

    expect(readVersions(appendRawRevision(streamFile, { 10: null }, { trailer }))).toEqual([
      'hidden',
      'hidden',
    ]);
  });

  it('reads the compressed streams that pdf-lib writes', async () => {
    const document = await PDFDocument.create();
    document.addPage([200, 300]);

    const [page] = readPages(openBytes(await document.save()).latestRevision);

    expect(page?.geometry.cropBox).toEqual({ x: 0, y: 0, width: 200, height: 300 });
  });

  it('ignores bytes before the header and after the end', () => {
    expect(
      readVersions(editPdfText(original, (text) => `From: scanner\n${text}${'\0'.repeat(600)}`)),
    ).toEqual(['first']);
  });

  it('ignores an object that the cross-reference does not list', () => {
    expect(readVersions(editPdfText(original, (text) => `${text}10 0 obj (second) endobj\n`))).toEqual([
      'first',
    ]);
  });

  it('reads an object that is larger than the first window', () => {
    const longText = 'endobj '.repeat(20_000);

    expect(readVersions(buildRawPdf({ 10: `(${longText})` }))).toEqual([longText]);
  });

  it('leaves the data of a stream in the file until it is decoded', () => {
    const source = createMemorySource(buildRawPdf({ 10: formatStream('x'.repeat(1_000_000)) }));
    const readRange = jest.spyOn(source, 'readRange');

    openPdf(nodeCrypto, source).latestRevision.resolve(PDFRef.of(10));

    expect(readRange.mock.calls.reduce((total, [, length]) => total + length, 0)).toBeLessThan(20_000);
  });
});

describe('stream decoding', () => {
  it.each([
    ['an indirect length', '<< /Length 11 0 R >>\nstream\r\ndata\nendstream'],
    ['a wrong length', '<< /Length 2 >>\nstream\ndata\nendstream'],
    ['Flate', formatFlateStream(encodeLatin1('data'))],
    ['a filter chain', formatStream('0364617461 80>', '/Filter [/ASCIIHexDecode /RunLengthDecode]')],
  ])('handles %s', (_description, stream) => {
    expect(readVersions(buildRawPdf({ 10: stream, 11: '4' }))).toEqual(['data']);
  });
});

describe('the lazy context', () => {
  it('looks up stored objects without marking them as written', () => {
    const { context } = openBytes(buildRawPdf());

    expect(context.lookup(PDFRef.of(3), PDFDict)).toBeInstanceOf(PDFDict);
    expect(context.enumerateIndirectObjects()).toEqual([]);
  });

  it('allocates object numbers above a dangling trailer reference', () => {
    expect(openBytes(buildRawPdf({}, { trailer: '/Info 500 0 R' })).context.nextRef().objectNumber).toBe(501);
  });
});

describe('limits', () => {
  it('refuses a /Prev loop', () => {
    const { xrefOffset } = openBytes(buildRawPdf()).latestRevision;

    expect(() => openBytes(buildRawPdf({}, { trailer: `/Prev ${xrefOffset}` }))).toThrow('chain loops');
  });

  it('refuses too many revisions', () => {
    let bytes = buildRawPdf();
    for (let count = 0; count < MAX_XREF_SECTION_COUNT; count++) bytes = appendRawRevision(bytes, {});

    expect(() => openBytes(bytes)).toThrow(`exceeds ${MAX_XREF_SECTION_COUNT} sections`);
  });

  it('refuses a cross-reference stream that declares billions of entries', () => {
    const bytes = replaceLastText(
      buildRawPdf({}, { compressedObjects: {} }),
      '/Index [',
      '/Index [500 4000000000 ',
    );

    expect(() => openBytes(bytes)).toThrow('entries exceed');
  });

  it('refuses a stream that inflates beyond the limit', () => {
    const bytes = buildRawPdf({ 10: formatFlateStream(new Uint8Array(MAX_DECODED_STREAM_SIZE_BYTES + 1)) });

    expect(() => readVersions(bytes)).toThrow('cannot be decoded');
  });

  it('refuses an object stream that contains its own member count', () => {
    const objectStream = formatStream('10 0 1', '/Type /ObjStm /N 10 0 R /First 5');
    const bytes = buildRawPdf({ [OBJECT_STREAM_NUMBER]: objectStream }, { compressedObjects: { 10: '1' } });

    expect(() => readVersions(bytes)).toThrow('not a readable object stream');
  });
});
