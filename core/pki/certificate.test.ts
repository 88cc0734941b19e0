import { X509Certificate } from 'node:crypto';

import { nodeCrypto } from '@/dev/fakes/node-crypto';
import { issueTestCredential } from '@/dev/fakes/test-pki';

import { getCertificateFingerprint } from './certificate';
import { encodeKeyUsageExtension } from './certificate-writer';

it('reads the names and usages of a certificate', async () => {
  const { certificate } = await issueTestCredential(nodeCrypto, { email: 'alex.kim@example.gov' });

  expect(certificate).toMatchObject({
    subject: 'CN=KIM.ALEX.J.1234567890, OU=PKI, O=Example Agency',
    displayName: 'Alex J. Kim',
    issuerCommonName: 'Example Agency CA-1',
    emailAddresses: ['alex.kim@example.gov'],
    keyUsages: ['digitalSignature', 'nonRepudiation'],
    isCertificateAuthority: false,
    isSelfIssued: false,
  });
});

it.each([
  ['rsa3072', { name: 'rsa', modulusBitLength: 3072 }],
  ['p384', { name: 'ec', curve: 'P-384' }],
] as const)('identifies a %s key', async (keyType, expected) => {
  const { certificate } = await issueTestCredential(nodeCrypto, { keyType });

  expect(certificate.publicKeyAlgorithm).toEqual(expected);
});

it('computes the fingerprint that OpenSSL computes', async () => {
  const { certificate } = await issueTestCredential(nodeCrypto);

  const expected = new X509Certificate(certificate.der).fingerprint256.replaceAll(':', '').toLowerCase();

  expect(getCertificateFingerprint(nodeCrypto, certificate)).toBe(expected);
});

it('removes line breaks and bidirectional overrides from names', async () => {
  const { certificate } = await issueTestCredential(nodeCrypto, { commonName: 'Alex\n\u202eKim' });

  expect(certificate.displayName).toBe('Alex Kim');
});

it('rejects a certificate that repeats an extension', async () => {
  const extraExtensions = [encodeKeyUsageExtension(['keyCertSign'])];

  await expect(issueTestCredential(nodeCrypto, { extraExtensions })).rejects.toMatchObject({
    code: 'malformedAsn1',
  });
});
