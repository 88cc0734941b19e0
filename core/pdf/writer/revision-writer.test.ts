import { decodeLatin1 } from '@/core/pdf/reader/latin1';
import { isXrefIntact } from '@/core/pdf/recovery/xref-check';
import { buildEncryptedPdf } from '@/dev/testing/encrypted-pdf';
import { appendEdit } from '@/dev/testing/pdf-edits';
import { buildRawPdf, editPdfText, openBytes } from '@/dev/testing/raw-pdf';

import { setInfoText } from './revision-writer';

const TITLE = 'Leave (annual) \\ request';

function appendTitle(original: Uint8Array): Uint8Array {
  return appendEdit(original, ({ file }) => setInfoText(file, 'Title', TITLE));
}

function readInfoEntry(bytes: Uint8Array, key: string): string | undefined {
  const revision = openBytes(bytes).latestRevision;
  return revision.getText(revision.getDictionary(revision.trailer, 'Info'), key);
}

describe('serializeRevision', () => {
  it.each([
    ['table', {}],
    ['stream', { compressedObjects: { 10: '(x)' } }],
  ])('continues a cross-reference %s in kind', (kind, options) => {
    const file = openBytes(appendTitle(buildRawPdf({}, options)));

    expect(file.latestRevision.xrefKind).toBe(kind);
    expect(isXrefIntact(file)).toBe(true);
  });

  it('counts offsets from the header when bytes precede it', () => {
    const original = editPdfText(buildRawPdf(), (text) => `Content-Type: application/pdf\n\n${text}`);

    expect(readInfoEntry(appendTitle(original), 'Title')).toBe(TITLE);
  });

  it('keeps the first file identifier and renews the second', () => {
    const revision = openBytes(appendTitle(buildRawPdf({}, { trailer: '/ID [<01> <02>]' }))).latestRevision;

    expect(revision.getArray(revision.trailer, 'ID').map(String)).toEqual([
      '<01>',
      expect.stringMatching(/^<\w{32}>$/),
    ]);
  });

  it('keeps the entries of a direct /Info dictionary', () => {
    expect(
      readInfoEntry(appendTitle(buildRawPdf({}, { trailer: '/Info << /Author (Kim) >>' })), 'Author'),
    ).toBe('Kim');
  });

  it.each(['rc4With40Bits', 'rc4With128Bits', 'aes128FillOnly', 'aes256'] as const)(
    'encrypts new strings with %s',
    (fixtureName) => {
      const bytes = appendTitle(buildEncryptedPdf(fixtureName));

      expect(decodeLatin1(bytes)).not.toContain('Leave');
      expect(readInfoEntry(bytes, 'Title')).toBe(TITLE);
    },
  );
});
