import { readFileSync } from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';
import { stringToUint8Array } from 'uint8array-extras';

import { nodeCrypto } from '@/dev/fakes/node-crypto';
import { issueTestCredential } from '@/dev/fakes/test-pki';

import { selectCredential } from './credential-selection';
import { readPkcs12 } from './pkcs12';
import { PkiError } from './pki-error';

function readFixture(name: string): Uint8Array {
  return new Uint8Array(readFileSync(path.join(__dirname, 'fixtures', `${name}.p12`)));
}

describe.each([
  ['rsa-aes-chain', 'secret'],
  ['rsa-rc2-3des', 'secret'],
  ['ec-aes-unicode', 'pässwörd 世界'],
  ['ec-3des-empty', ''],
  ['ec-no-mac', 'secret'],
  ['ec-pbmac1', 'secret'],
  ['ec-rc2-128', 'secret'],
])('%s', (name, password) => {
  it('opens with its password', async () => {
    const { certificate } = await readPkcs12(nodeCrypto, readFixture(name), password);

    expect(certificate.displayName).toBe('Alex J. Kim');
  });

  it('reports a wrong password', async () => {
    await expect(readPkcs12(nodeCrypto, readFixture(name), 'wrong')).rejects.toMatchObject({
      code: 'passwordIncorrect',
    });
  });
});

it('accepts a password typed with decomposed accents', async () => {
  const credential = readPkcs12(nodeCrypto, readFixture('ec-aes-unicode'), 'pässwörd 世界'.normalize('NFD'));

  await expect(credential).resolves.toHaveProperty('privateKeyDer');
});

it('orders the chain from the nearest issuer', async () => {
  const { issuerCertificates } = await readPkcs12(nodeCrypto, readFixture('rsa-aes-chain'), 'secret');

  expect(issuerCertificates.map(({ displayName }) => displayName)).toEqual([
    'Example Agency CA-1',
    'Example Agency Root CA',
  ]);
});

describe('with the correct password', () => {
  const intactFile = readFixture('rsa-aes-chain');

  it.each([
    ['a file without a key', 'pkcs12KeyMissing', readFixture('ec-no-key')],
    ['a file without a certificate', 'pkcs12CertificateMissing', readFixture('ec-no-certificate')],
    ['a second encryption password', 'pkcs12MultiplePasswords', readFixture('ec-two-passwords')],
    ['an unsupported cipher', 'unsupportedAlgorithm', readFixture('ec-camellia')],
    ['a truncated file', 'malformedAsn1', intactFile.subarray(0, 1000)],
    ['a corrupted file', 'malformedAsn1', intactFile.slice().fill(0, 500, 504)],
    ['a PDF', 'notPkcs12', stringToUint8Array('%PDF-1.7')],
    ['an empty file', 'notPkcs12', new Uint8Array()],
  ])('reports %s as %s', async (_description, code, bytes) => {
    await expect(readPkcs12(nodeCrypto, bytes, 'secret')).rejects.toMatchObject({ code });
  });
});

it('prefers the signing key to an encryption key in the same file', async () => {
  const encryption = await issueTestCredential(nodeCrypto, { keyUsages: ['keyEncipherment'] });
  const signing = await issueTestCredential(nodeCrypto, { keyType: 'p256' });

  const credential = await selectCredential(
    nodeCrypto,
    [encryption.privateKeyDer, signing.privateKeyDer],
    [signing.certificate, encryption.certificate],
  );

  expect(credential).toEqual({ ...signing, issuerCertificates: [] });
});

it('throws only PkiError for corrupted input', async () => {
  const file = readFixture('ec-no-mac');

  await fc.assert(
    fc.asyncProperty(fc.nat(file.length - 1), fc.nat(255), (offset, value) =>
      readPkcs12(nodeCrypto, file.slice().fill(value, offset, offset + 1), 'secret').then(
        () => true,
        (error: unknown) => error instanceof PkiError,
      ),
    ),
    { seed: 7292, numRuns: 500 },
  );
});
