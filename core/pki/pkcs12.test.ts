import { generateKeyPairSync } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';
import { stringToUint8Array } from 'uint8array-extras';

import { nodeCrypto } from '@/dev/fakes/node-crypto';
import { issueTestCredential, type TestCredentialOptions } from '@/dev/fakes/test-pki';

import { selectCredential } from './credential-selection';
import { readPkcs12 } from './pkcs12';
import { PkiError } from './pki-error';

const CURRENT_TIME = new Date('2030-01-01');

function readCredential(bytes: Uint8Array, password: string) {
  return readPkcs12(nodeCrypto, bytes, password, CURRENT_TIME);
}

function generateEd25519Key(): Uint8Array {
  return generateKeyPairSync('ed25519').privateKey.export({ type: 'pkcs8', format: 'der' });
}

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
  ['ec-2des', 'secret'],
])('%s', (name, password) => {
  it('opens with its password', async () => {
    const { certificate } = await readCredential(readFixture(name), password);

    expect(certificate.displayName).toBe('Alex J. Kim');
  });

  it('reports a wrong password', async () => {
    await expect(readCredential(readFixture(name), 'wrong')).rejects.toMatchObject({
      code: 'passwordIncorrect',
    });
  });
});

it('accepts a password typed with decomposed accents', async () => {
  const credential = readCredential(readFixture('ec-aes-unicode'), 'pässwörd 世界'.normalize('NFD'));

  await expect(credential).resolves.toHaveProperty('privateKeyDer');
});

it('orders the chain from the nearest issuer', async () => {
  const { issuerCertificates } = await readCredential(readFixture('rsa-aes-chain'), 'secret');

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
    await expect(readCredential(bytes, 'secret')).rejects.toMatchObject({ code });
  });
});

describe('a file with several keys', () => {
  it.each<[string, TestCredentialOptions]>([
    ['an encryption key', { keyUsages: ['keyEncipherment'] }],
    ['a weak key', { keyType: 'rsa1024' }],
    ['an expired key', { notAfter: new Date('2021-01-01') }],
    ['a key that is not yet valid', { notBefore: new Date('2035-01-01') }],
  ])('yields the key that can sign rather than %s', async (_description, options) => {
    const unusableCredential = await issueTestCredential(nodeCrypto, options);
    const expected = await issueTestCredential(nodeCrypto, {
      keyType: 'p256',
      keyUsages: ['digitalSignature'],
    });

    const credential = await selectCredential(
      nodeCrypto,
      [unusableCredential.privateKeyDer, expected.privateKeyDer],
      [expected.certificate, unusableCredential.certificate],
      CURRENT_TIME,
    );

    expect(credential).toEqual({ ...expected, issuerCertificates: [] });
  });

  it('ignores a key of an unsupported type', async () => {
    const { privateKeyDer, certificate } = await issueTestCredential(nodeCrypto);

    const credential = await selectCredential(
      nodeCrypto,
      [generateEd25519Key(), privateKeyDer],
      [certificate],
      CURRENT_TIME,
    );

    expect(credential.certificate).toBe(certificate);
  });
});

it('reports a file whose only key has an unsupported type', async () => {
  await expect(selectCredential(nodeCrypto, [generateEd25519Key()], [], CURRENT_TIME)).rejects.toMatchObject({
    code: 'unsupportedKey',
  });
});

it('throws only PkiError for corrupted input', async () => {
  const file = readFixture('ec-no-mac');

  await fc.assert(
    fc.asyncProperty(fc.nat(file.length - 1), fc.nat(255), (offset, value) =>
      readCredential(file.slice().fill(value, offset, offset + 1), 'secret').then(
        () => true,
        (error: unknown) => error instanceof PkiError,
      ),
    ),
    { seed: 7292, numRuns: 500 },
  );
});
