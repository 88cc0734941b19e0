import { X509Certificate } from 'node:crypto';

import { nodeCrypto } from '@/dev/fakes/node-crypto';

import type { Certificate } from './certificate.type';
import { createSelfSignedCredential } from './self-signed';

const NAME = 'Nguyễn Łukasz Ярослав';
const EMAIL = 'nguyen@example.gov';
let certificate: Certificate;

beforeAll(async () => {
  const request = { name: NAME, email: EMAIL, currentTime: new Date('2026-06-15T12:00:00Z') };
  certificate = (await createSelfSignedCredential(nodeCrypto, request)).certificate;
});

it('has a signature that OpenSSL accepts', () => {
  const parsedCertificate = new X509Certificate(certificate.der);

  expect(parsedCertificate.verify(parsedCertificate.publicKey)).toBe(true);
});

it('holds a non-ASCII name and the email address', () => {
  const { subject, subjectAltName } = new X509Certificate(certificate.der);

  expect([subject, subjectAltName]).toEqual([`CN=${NAME}`, `email:${EMAIL}`]);
});

it('is valid for three years, from an hour before its creation', () => {
  expect(certificate).toMatchObject({
    notBefore: new Date('2026-06-15T11:00:00Z'),
    notAfter: new Date('2029-06-15T11:00:00Z'),
  });
});

it('has an RSA-2048 key that cannot issue certificates', () => {
  expect(certificate).toMatchObject({
    publicKeyAlgorithm: { name: 'rsa', modulusBitLength: 2048 },
    isCertificateAuthority: false,
  });
});
