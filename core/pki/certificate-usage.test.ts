import { nodeCrypto } from '@/dev/fakes/node-crypto';
import { issueTestCredential, type TestCredentialOptions } from '@/dev/fakes/test-pki';

import { assertCertificateCanSign } from './certificate-usage';

const SERVER_AUTHENTICATION = '1.3.6.1.5.5.7.3.1';
const CLIENT_AUTHENTICATION = '1.3.6.1.5.5.7.3.2';
const EMAIL_PROTECTION = '1.3.6.1.5.5.7.3.4';
const PIV_CARD_AUTHENTICATION = '2.16.840.1.101.3.6.8';
const TIME = new Date('2026-06-15T12:00:00Z');

async function checkCertificate(options: TestCredentialOptions): Promise<void> {
  assertCertificateCanSign((await issueTestCredential(nodeCrypto, options)).certificate, TIME);
}

it.each<[string, TestCredentialOptions]>([
  ['in its last second', { notAfter: TIME }],
  ['for non-repudiation only', { keyUsages: ['nonRepudiation'] }],
  ['for email protection', { extendedKeyUsages: [EMAIL_PROTECTION] }],
  ['for client authentication', { extendedKeyUsages: [CLIENT_AUTHENTICATION] }],
])('accepts a certificate %s', async (_description, options) => {
  await expect(checkCertificate(options)).resolves.toBeUndefined();
});

it.each<[TestCredentialOptions, string]>([
  [{ notAfter: new Date('2026-06-15T11:59:59Z') }, 'certificateExpired'],
  [{ notBefore: new Date('2026-06-15T12:00:01Z') }, 'certificateNotYetValid'],
  [{ keyUsages: ['keyEncipherment'] }, 'certificateCannotSign'],
  [{ extendedKeyUsages: [SERVER_AUTHENTICATION, CLIENT_AUTHENTICATION] }, 'certificateCannotSign'],
  [{ extendedKeyUsages: [PIV_CARD_AUTHENTICATION] }, 'certificateCannotSign'],
  [{ keyType: 'rsa1024' }, 'unsupportedKey'],
])('refuses a certificate with %j as %s', async (options, code) => {
  await expect(checkCertificate(options)).rejects.toMatchObject({ code });
});
