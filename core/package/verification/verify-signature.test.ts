import { concatUint8Arrays, uint8ArrayToHex } from 'uint8array-extras';

import { computeDigest } from '@/core/digest';
import { readSnapshot } from '@/core/package/document-snapshot';
import { encodeLatin1 } from '@/core/pdf/reader/latin1';
import { createCmsSignature } from '@/core/pki/cms-signer';
import { nodeCrypto } from '@/dev/fakes/node-crypto';
import { createTestKey, TEST_SIGNING_TIME } from '@/dev/testing/package-builder';
import { listVerifyResults, verifyBytes } from '@/dev/testing/pdf-edits';
import { openBytes, replaceLastText } from '@/dev/testing/raw-pdf';
import { buildSignedForm } from '@/dev/testing/signed-form';

async function buildSha1SignedForm(): Promise<Uint8Array> {
  const bytes = replaceLastText(await buildSignedForm(), 'adbe.pkcs7.detached', 'adbe.pkcs7.sha1    ');
  const [signedField] = readSnapshot(openBytes(bytes).latestRevision).signedFields;
  const [, gapStart = 0, gapEnd = 0] = signedField?.signature.byteRange ?? [];
  const signedBytes = concatUint8Arrays([bytes.subarray(0, gapStart), bytes.subarray(gapEnd)]);
  const contents = await createCmsSignature(nodeCrypto, await createTestKey(), {
    contentDigest: computeDigest(nodeCrypto, 'sha256', computeDigest(nodeCrypto, 'sha1', signedBytes)),
    signingTime: TEST_SIGNING_TIME,
  });
  bytes.set(encodeLatin1(uint8ArrayToHex(contents)), gapStart + 1);
  return bytes;
}

describe('an adbe.pkcs7.sha1 signature', () => {
  it('is unmodified, but too weak to trust', async () => {
    expect((await verifyBytes(await buildSha1SignedForm())).signatures).toMatchObject([
      { verifyResult: 'untrusted', untrustedReason: 'weakAlgorithm' },
    ]);
  });

  it('reveals a change to the signed bytes', async () => {
    const bytes = replaceLastText(await buildSha1SignedForm(), 'Pay 100', 'Pay 900');

    expect(await listVerifyResults(bytes)).toEqual(['modified']);
  });
});
