import { concatUint8Arrays, stringToUint8Array, uint8ArrayToBase64 } from 'uint8array-extras';

import { nodeCrypto } from '@/dev/fakes/node-crypto';
import { issueTestCredential } from '@/dev/fakes/test-pki';
import { encodePkcs7Bundle } from '@/dev/testing/certificate-files';

import { readCertificateBundle } from './certificate-bundle';
import { encodeOctetString, encodeOid, encodeSequence } from './der-writer';
import { ContentTypeOid } from './oids';
import { encodePem } from './pem';

type FileBuilder = (bundle: Awaited<ReturnType<typeof createBundle>>) => Uint8Array | string;

async function createBundle() {
  const { certificate, issuerCertificates, privateKeyDer } = await issueTestCredential(nodeCrypto);
  const certificateDers = issuerCertificates.map(({ der }) => der);
  const pem = certificateDers.map((der) => encodePem('CERTIFICATE', der)).join('');
  return {
    certificateDers,
    pem,
    pkcs7: encodePkcs7Bundle(issuerCertificates),
    publicKeyDer: certificate.publicKeyDer,
    keyPem: encodePem('PRIVATE KEY', privateKeyDer),
  };
}

async function readCertificateNames(buildFile: FileBuilder): Promise<string[]> {
  const file = buildFile(await createBundle());
  const certificates = readCertificateBundle(typeof file === 'string' ? stringToUint8Array(file) : file);
  return certificates.map(({ displayName }) => displayName);
}

it.each<[string, FileBuilder]>([
  ['concatenated DER', ({ certificateDers }) => concatUint8Arrays(certificateDers)],
  ['PEM', ({ pem }) => pem],
  ['PEM with a byte order mark and CRLF', ({ pem }) => `\ufeff${pem.replaceAll('\n', '\r\n')}`],
  ['PEM in UTF-16', ({ pem }) => new Uint8Array(Buffer.from(`\ufeff${pem}`, 'utf16le'))],
  ['PEM quoted in a mail', ({ pem }) => pem.replace(/^/gm, '> ')],
  ['PEM inside a JSON string', ({ pem }) => JSON.stringify(pem)],
  ['PEM after a comment and a private key', ({ pem, keyPem }) => `0: Example Agency - CA\n${keyPem}${pem}`],
  ['PKCS#7 in DER', ({ pkcs7 }) => pkcs7],
  ['PKCS#7 in PEM', ({ pkcs7 }) => encodePem('PKCS7', pkcs7)],
  ['PKCS#7 labeled as a certificate', ({ pkcs7 }) => encodePem('CERTIFICATE', pkcs7)],
  ['Base64 without boundary lines', ({ pkcs7 }) => uint8ArrayToBase64(pkcs7)],
  ['Base64 after a byte order mark', ({ pkcs7 }) => `\ufeff${uint8ArrayToBase64(pkcs7)}`],
])('reads %s', async (_description, buildFile) => {
  expect(await readCertificateNames(buildFile)).toEqual(['Example Agency CA-1', 'Example Agency Root CA']);
});

it.each<[string, string, FileBuilder]>([
  ['an empty file', 'noCertificatesFound', () => ''],
  ['a private key', 'noCertificatesFound', ({ keyPem }) => keyPem],
  ['a public key in DER', 'noCertificatesFound', ({ publicKeyDer }) => publicKeyDer],
  [
    'an encrypted message',
    'noCertificatesFound',
    () => encodeSequence(encodeOid(ContentTypeOid.encryptedData), encodeOctetString(new Uint8Array(200))),
  ],
  ['truncated PEM', 'malformedAsn1', ({ pem }) => pem.slice(0, -100)],
  ['truncated DER', 'malformedAsn1', ({ pkcs7 }) => pkcs7.subarray(0, -100)],
])('reports %s as %s', async (_description, code, buildFile) => {
  await expect(readCertificateNames(buildFile)).rejects.toMatchObject({ code });
});
