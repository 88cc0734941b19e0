import { readFileSync } from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';
import { concatUint8Arrays, indexOf, stringToUint8Array } from 'uint8array-extras';

import { computeDigest } from '@/core/digest';
import { nodeCrypto } from '@/dev/fakes/node-crypto';
import { issueTestCredential, type TestCredentialOptions } from '@/dev/fakes/test-pki';

import { getSigningDigestAlgorithm } from './certificate';
import { createCmsSignature, getMaxCmsSize } from './cms-signer';
import { parseCmsSignature, verifyCmsSignature } from './cms-verifier';
import { PkiError } from './pki-error';
import { createSoftwareSigningKey } from './software-key';

const CONTENT = stringToUint8Array('Signed content');
const CHANGED_CONTENT = stringToUint8Array('Changed content');
const SIGNING_TIME = new Date('2026-06-15T12:00:00Z');

async function signContent(options?: TestCredentialOptions) {
  const key = createSoftwareSigningKey(nodeCrypto, await issueTestCredential(nodeCrypto, options));
  const contentDigest = computeDigest(nodeCrypto, getSigningDigestAlgorithm(key.certificate), CONTENT);
  return {
    key,
    cms: await createCmsSignature(nodeCrypto, key, { contentDigest, signingTime: SIGNING_TIME }),
  };
}

async function verifyContent(cms: Uint8Array, content = CONTENT): Promise<boolean> {
  const signature = parseCmsSignature(cms);
  const contentDigest = computeDigest(nodeCrypto, signature.digestAlgorithm, content);
  return verifyCmsSignature(nodeCrypto, signature, { contentDigest, readContent: () => content });
}

function changeLastByte(cms: Uint8Array, part: Uint8Array): Uint8Array {
  const lastIndex = indexOf(cms, part) + part.length - 1;
  return cms.map((byte, index) => (index === lastIndex ? byte ^ 1 : byte));
}

describe.each(['rsa2048', 'rsa3072', 'p256', 'p384'] as const)('a %s signature', (keyType) => {
  it('verifies', async () => {
    expect(await verifyContent((await signContent({ keyType })).cms)).toBe(true);
  });

  it('fits the reserved size', async () => {
    const { key, cms } = await signContent({ keyType });

    expect(cms.length).toBeLessThanOrEqual(getMaxCmsSize(key));
  });
});

describe.each(['rsa-pss', 'key-identifier', 'no-signed-attributes', 'cades', 'indefinite-length'])(
  'the OpenSSL signature %s',
  (name) => {
    const cms = new Uint8Array(readFileSync(path.join(__dirname, 'fixtures', `${name}.p7s`)));

    it('verifies', async () => {
      expect(await verifyContent(cms)).toBe(true);
    });

    it('fails for changed content', async () => {
      expect(await verifyContent(cms, CHANGED_CONTENT)).toBe(false);
    });
  },
);

it('reads the signer, chain and time from zero-padded contents', async () => {
  const { key, cms } = await signContent();

  const signature = parseCmsSignature(concatUint8Arrays([cms, new Uint8Array(100)]));

  expect(signature).toMatchObject({
    signerCertificate: { der: key.certificate.der },
    signingTime: SIGNING_TIME,
  });
  expect(signature.certificates).toHaveLength(3);
});

it('fails when the signing time was changed', async () => {
  const { cms } = await signContent();

  expect(await verifyContent(changeLastByte(cms, stringToUint8Array('260615120000')))).toBe(false);
});

it('fails when another certificate for the same key was substituted', async () => {
  const { key, cms } = await signContent();

  expect(await verifyContent(changeLastByte(cms, key.certificate.der))).toBe(false);
});

it('throws only PkiError for corrupted input', async () => {
  const { cms } = await signContent({ issuer: null });
  const corruption = fc.tuple(fc.nat(cms.length - 1), fc.nat(255));

  await fc.assert(
    fc.asyncProperty(corruption, ([offset, value]) =>
      verifyContent(cms.map((byte, index) => (index === offset ? value : byte))).then(
        () => true,
        (error: unknown) => error instanceof PkiError,
      ),
    ),
    { seed: 5652, numRuns: 2000 },
  );
});
