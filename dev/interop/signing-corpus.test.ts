import { areUint8ArraysEqual } from 'uint8array-extras';

import { createMemorySource } from '@/core/byte-source';
import { checkImport } from '@/core/package/check-import';
import { readDocumentInfo } from '@/core/package/document-info';
import { FLATTENED_COPY_NOTICE } from '@/core/package/flatten-package';
import { nodeCrypto } from '@/dev/fakes/node-crypto';
import { createFullLayout, type FullLayout, signFullLayout } from '@/dev/testing/full-layout';
import { buildPreparedPackage, createLayoutField, flattenBytes } from '@/dev/testing/package-builder';
import { verifyBytes } from '@/dev/testing/pdf-edits';

import { describeWithCorpus, listCorpusEntries, readCorpusFile } from './corpus';
import {
  extractText,
  findQpdfProblems,
  getPdfsigVerdicts,
  getPyHankoVerdicts,
  PDFSIG_VALID,
} from './pdf-tools';

const MAX_SIGNER_COUNT = 3;

/** The files whose publisher or certifier forbids new signature fields, with the empty ones that they have. */
const LIMITED_SIGNER_COUNTS: Record<string, number> = {
  'dd-293.pdf': 1,
  'dd-2842.pdf': 2,
  'gpo-federal-register-certified-ber.pdf': 0,
  'itext-certified-filled-signed.pdf': 0,
  'pyhanko-of-306-certified.pdf': 2,
};

function countValidPdfsigVerdicts(bytes: Uint8Array): number {
  return getPdfsigVerdicts(bytes).filter((verdict) => verdict === PDFSIG_VALID).length;
}

describeWithCorpus('signing the corpus', () => {
  const files = ['forms', 'layouts', 'signed'].flatMap((directoryName) =>
    listCorpusEntries(directoryName)
      .filter((entry) => ['signable', 'unmodified'].includes(entry.getColumn('expected')))
      .map((entry) => ({
        directoryName,
        fileName: entry.fileName,
        signerCount: LIMITED_SIGNER_COUNTS[entry.fileName] ?? MAX_SIGNER_COUNT,
        headerOffset: Number(entry.getColumn('header_offset')),
      })),
  );

  it.each(files.filter(({ signerCount }) => signerCount === 0))(
    'refuses to sign $fileName',
    async ({ directoryName, fileName }) => {
      const options = {
        original: readCorpusFile(directoryName, fileName),
        fields: [createLayoutField('signature', 1)],
      };

      await expect(buildPreparedPackage(options)).rejects.toMatchObject({ code: 'signingNotPermitted' });
    },
  );

  describe.each(files.filter(({ signerCount }) => signerCount > 0))(
    '$fileName with $signerCount signers',
    (file) => {
      let original: Uint8Array;
      let layout: FullLayout;
      let signedBytes: Uint8Array;

      beforeAll(async () => {
        const fileBytes = readCorpusFile(file.directoryName, file.fileName);
        original = (await checkImport(nodeCrypto, createMemorySource(fileBytes))).repairedBytes ?? fileBytes;
        layout = createFullLayout(original, MAX_SIGNER_COUNT);
        signedBytes = await signFullLayout(original, layout);
      });

      it('keeps the imported bytes', () => {
        expect(areUint8ArraysEqual(signedBytes.subarray(0, original.length), original)).toBe(true);
      });

      it('holds every value', () => {
        const { formFields } = readDocumentInfo(nodeCrypto, createMemorySource(signedBytes));
        const values = Object.fromEntries(formFields.map(({ name, value }) => [name, value]));

        for (let order = 1; order <= file.signerCount; order++)
          expect(values).toMatchObject(layout.getValues(order));
      });

      it('passes our verifier', async () => {
        const { signatures, modifications } = await verifyBytes(signedBytes);

        expect(modifications).toEqual([]);
        expect(signatures.filter(({ verifyResult }) => verifyResult === 'valid')).toHaveLength(
          file.signerCount,
        );
      });

      it('passes qpdf', () => {
        expect(findQpdfProblems(original)).toEqual(expect.arrayContaining(findQpdfProblems(signedBytes)));
      });

      it('passes pdfsig', () => {
        expect(countValidPdfsigVerdicts(signedBytes)).toBe(
          countValidPdfsigVerdicts(original) + file.signerCount,
        );
      });

      // pyHanko cannot open a file that has bytes before its header.
      if (file.headerOffset === 0) {
        it('passes pyHanko', () => {
          // Its difference analysis misjudges publishers' fields, and the files in layouts/ have none.
          const verdicts = getPyHankoVerdicts(signedBytes, {
            analyzeDifferences: file.directoryName === 'layouts',
          });

          expect(verdicts.length).toBeGreaterThanOrEqual(file.signerCount);
          expect(
            verdicts.filter(({ isSignatureValid, diffRejection }) => !isSignatureValid || diffRejection),
          ).toEqual([]);
        });
      }

      describe('the flattened copy', () => {
        let flattenedBytes: Uint8Array;

        beforeAll(async () => {
          flattenedBytes = await flattenBytes(signedBytes);
        });

        it('passes qpdf', () => {
          expect(findQpdfProblems(flattenedBytes)).toEqual([]);
        });

        it('shows the signatures', () => {
          expect(extractText(flattenedBytes)).toContain('KIM.ALEX.J.1234567890');
        });

        it('shows the notice', () => {
          expect(extractText(flattenedBytes)).toContain(FLATTENED_COPY_NOTICE);
        });
      });
    },
  );
});
