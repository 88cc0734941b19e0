import {
  findQpdfProblems,
  getPdfsigVerdicts,
  getPyHankoVerdicts,
  PDFSIG_VALID,
} from '@/dev/interop/pdf-tools';
import { expect, test } from '@/e2e/support/fixtures';
import { completeRoundTrip } from '@/e2e/support/round-trip-steps';
import { exportFormat } from '@/e2e/support/send-steps';

const PYHANKO_VALID = { isSignatureValid: true, diffRejection: null };

test('the validators accept all three signatures of a round trip', async ({ installApp, backend }) => {
  const owner = await completeRoundTrip(installApp, backend.inboxUrl);

  const { bytes } = await exportFormat(owner, 'Signed PDF');

  expect(findQpdfProblems(bytes)).toEqual([]);
  expect(getPdfsigVerdicts(bytes)).toEqual([PDFSIG_VALID, PDFSIG_VALID, PDFSIG_VALID]);
  expect(getPyHankoVerdicts(bytes)).toMatchObject([PYHANKO_VALID, PYHANKO_VALID, PYHANKO_VALID]);
});
