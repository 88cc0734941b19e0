import fc from 'fast-check';

import { createMemorySource } from '@/core/byte-source';
import { checkImport } from '@/core/package/check-import';
import { readDocumentInfo } from '@/core/package/document-info';
import { manifestSchema } from '@/core/package/manifest.schema';
import { MANIFEST_KEY, readInfoText } from '@/core/package/package-entries';
import { PdfError } from '@/core/pdf/pdf-error';
import { decodeLatin1, encodeLatin1 } from '@/core/pdf/reader/latin1';
import { setInfoText } from '@/core/pdf/writer/revision-writer';
import { nodeCrypto } from '@/dev/fakes/node-crypto';
import { buildEncryptedPdf } from '@/dev/testing/encrypted-pdf';
import { buildSignedPackage } from '@/dev/testing/package-builder';
import { appendEdit, verifyBytes } from '@/dev/testing/pdf-edits';
import { appendRawRevision, buildRawPdf, createFormObjects, openBytes } from '@/dev/testing/raw-pdf';
import { SIGNED_FORM_FIELDS } from '@/dev/testing/signed-form';

const RUN_PARAMETERS = { seed: 20270109, numRuns: 300 };
const PDF_TOKENS = [
  '',
  '0',
  '-1',
  '1.5',
  '99999999999',
  '1 0 R',
  '2 0 R',
  '98 0 R',
  '[',
  ']',
  '<<',
  '>>',
  '(',
  '<',
  '%',
  '/Prev',
  '/Kids',
  'null',
  'endobj',
  'stream\n',
];
const FORM_OBJECTS = createFormObjects(SIGNED_FORM_FIELDS);
const TABLE_PDF = buildRawPdf(FORM_OBJECTS);
const STREAM_PDF = buildRawPdf(FORM_OBJECTS, { compressedObjects: SIGNED_FORM_FIELDS });

/** Imports a file as the app does. Rejects only with an error that is not a `PdfError`. */
async function getImportOutcome(bytes: Uint8Array): Promise<string> {
  try {
    const { repairedBytes } = await checkImport(nodeCrypto, createMemorySource(bytes));
    const { signatures } = await verifyBytes(repairedBytes ?? bytes);
    if (signatures.some(({ verifyResult }) => verifyResult === 'modified')) return 'modified';
    readDocumentInfo(nodeCrypto, createMemorySource(repairedBytes ?? bytes));
    return 'accepted';
  } catch (error) {
    if (error instanceof PdfError) return error.code;
    throw error;
  }
}

/** Generates `text` with up to three of its words or punctuation marks replaced. */
function mutateTokens(text: string, replacement: fc.Arbitrary<string>): fc.Arbitrary<string> {
  const tokens = text.split(/\b/);
  return fc
    .array(fc.tuple(fc.noBias(fc.nat(tokens.length - 1)), replacement), { minLength: 1, maxLength: 3 })
    .map((entries) => {
      const replacements = new Map(entries);
      return tokens.map((token, index) => replacements.get(index) ?? token).join('');
    });
}

describe('a single changed byte in the signed range of a completed package', () => {
  it.each([
    ['one signer and tables', 1, TABLE_PDF],
    ['two signers and streams', 2, STREAM_PDF],
  ])('is always detected with %s', async (_description, signerCount, original) => {
    const completed = await buildSignedPackage({ original, signerCount });
    const text = decodeLatin1(completed);
    const gapStartOffset = text.indexOf('<', text.lastIndexOf('/ByteRange'));
    const gapLength = text.indexOf('>', gapStartOffset) + 1 - gapStartOffset;
    const signedOffsets = fc
      .noBias(fc.nat(completed.length - gapLength - 1))
      .map((index) => (index < gapStartOffset ? index : index + gapLength));

    const property = fc.asyncProperty(
      signedOffsets,
      fc.integer({ min: 1, max: 255 }),
      async (offset, changedBits) => {
        const bytes = completed.map((byte, index) => (index === offset ? byte ^ changedBits : byte));

        expect(['modified', 'malformedPdf']).toContain(await getImportOutcome(bytes));
      },
    );

    await fc.assert(property, RUN_PARAMETERS);
  });
});

describe('fuzzing', () => {
  it.each([
    ['cross-reference tables', () => Promise.resolve(appendRawRevision(TABLE_PDF, { 6: null }))],
    ['cross-reference streams', () => Promise.resolve(STREAM_PDF)],
    ['encryption dictionaries', () => Promise.resolve(buildEncryptedPdf('aes128FillOnly', FORM_OBJECTS))],
    ['signed revisions', () => buildSignedPackage({ original: TABLE_PDF })],
  ])('of %s yields only typed errors', async (_description, createBytes) => {
    const bytes = await createBytes();

    const property = fc.asyncProperty(
      mutateTokens(decodeLatin1(bytes), fc.constantFrom(...PDF_TOKENS)),
      async (text) => {
        await expect(getImportOutcome(encodeLatin1(text))).resolves.toEqual(expect.any(String));
      },
    );

    await fc.assert(property, RUN_PARAMETERS);
  });

  it('of the manifest yields a valid manifest or no package', async () => {
    const { latestRevision } = openBytes(await buildSignedPackage({ original: TABLE_PDF, signedCount: 0 }));
    const mutatedManifests = mutateTokens(
      readInfoText(latestRevision, MANIFEST_KEY) ?? '',
      fc.oneof(fc.json(), fc.string()),
    );

    const property = fc.asyncProperty(fc.oneof(mutatedManifests, fc.json()), async (text) => {
      const { verifiedPackage } = await verifyBytes(
        appendEdit(TABLE_PDF, ({ file }) => setInfoText(file, MANIFEST_KEY, text)),
      );

      expect(manifestSchema.optional().safeParse(verifiedPackage?.manifest).success).toBe(true);
    });

    await fc.assert(property, RUN_PARAMETERS);
  });
});
