import { createMemorySource } from '@/core/byte-source';
import { checkImport } from '@/core/package/check-import';
import { readDocumentInfo } from '@/core/package/document-info';
import { nodeCrypto } from '@/dev/fakes/node-crypto';
import { verifyBytes } from '@/dev/testing/pdf-edits';
import { replaceLastText } from '@/dev/testing/raw-pdf';

import { describeWithCorpus, listCorpusEntries, readCorpusFile } from './corpus';
import { extractText } from './pdf-tools';

const IMPORTABLE_RESULTS = ['signable', 'unmodified', 'modified'];

async function importBytes(bytes: Uint8Array): Promise<Uint8Array> {
  return (await checkImport(nodeCrypto, createMemorySource(bytes))).repairedBytes ?? bytes;
}

describeWithCorpus('importing and verifying the corpus', () => {
  const files = ['forms', 'layouts', 'signed'].flatMap((directoryName) =>
    listCorpusEntries(directoryName).map((entry) => ({
      fileName: entry.fileName,
      expected: entry.getColumn('expected'),
      pageCount: Number(entry.getColumn('pages')),
      signerCount: entry.getColumn('subfilter').match(/detached/g)?.length ?? 0,
      readBytes: () => readCorpusFile(directoryName, entry.fileName),
    })),
  );
  const importableFiles = files.filter(({ expected }) => IMPORTABLE_RESULTS.includes(expected));
  const refusedFiles = files.filter((file) => !importableFiles.includes(file));

  it.each(refusedFiles)('refuses $fileName with $expected', async ({ readBytes, expected }) => {
    await expect(importBytes(readBytes())).rejects.toMatchObject({ code: expected });
  });

  it.each(importableFiles)('counts the pages of $fileName', async ({ readBytes, pageCount }) => {
    const source = createMemorySource(await importBytes(readBytes()));

    expect(readDocumentInfo(nodeCrypto, source).pages).toHaveLength(pageCount);
  });

  it.each(importableFiles)('finds $fileName $expected', async ({ readBytes, expected, signerCount }) => {
    const { signatures, modifications } = await verifyBytes(await importBytes(readBytes()));

    expect(signatures).toHaveLength(signerCount);
    expect(modifications.length > 0).toBe(expected === 'modified');
  });

  it.each(files.filter(({ expected }) => expected === 'signable'))(
    'repairs $fileName without losing text',
    async ({ readBytes }) => {
      const damagedBytes = replaceLastText(readBytes(), 'startxref', 'startxref 1');

      expect(extractText(await importBytes(damagedBytes))).toBe(extractText(readBytes()));
    },
  );
});
