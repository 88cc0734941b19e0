import type { CryptoProvider } from '@/core/crypto-provider.type';
import type { TrustStore } from '@/core/pki/certificate.type';
import type { SoftwareCredential } from '@/core/pki/software-key';

import { createTestCredential, type TestCertificateOptions } from './test-certificate';

export type TestCredentialOptions = Partial<TestCertificateOptions>;

interface TestAuthorities {
  root: SoftwareCredential;
  issuingCa: SoftwareCredential;
}

const authoritiesByProvider = new WeakMap<CryptoProvider, Promise<TestAuthorities>>();

/** Returns a certificate authority: a root unless `options.issuer` is given. */
export function issueTestAuthority(
  crypto: CryptoProvider,
  options: TestCredentialOptions = {},
): Promise<SoftwareCredential> {
  return createTestCredential(crypto, {
    commonName: 'Example Agency Root CA',
    keyType: 'root',
    issuer: null,
    keyUsages: ['keyCertSign', 'cRLSign'],
    notBefore: new Date('2015-01-15T12:00:00Z'),
    notAfter: new Date('2049-01-15T12:00:00Z'),
    isCertificateAuthority: true,
    ...options,
  });
}

async function createTestAuthorities(crypto: CryptoProvider): Promise<TestAuthorities> {
  const root = await issueTestAuthority(crypto);
  const issuingCa = await issueTestAuthority(crypto, {
    commonName: 'Example Agency CA-1',
    keyType: 'issuingCa',
    issuer: root,
  });
  return { root, issuingCa };
}

export function getTestAuthorities(crypto: CryptoProvider): Promise<TestAuthorities> {
  const authorities = authoritiesByProvider.get(crypto) ?? createTestAuthorities(crypto);
  authoritiesByProvider.set(crypto, authorities);
  return authorities;
}

/** Returns a signer's credential, issued by Example Agency CA-1 unless `options.issuer` is given. */
export async function issueTestCredential(
  crypto: CryptoProvider,
  options: TestCredentialOptions = {},
): Promise<SoftwareCredential> {
  return createTestCredential(crypto, {
    ...options,
    commonName: options.commonName ?? 'KIM.ALEX.J.1234567890',
    keyType: options.keyType ?? 'rsa2048',
    issuer: options.issuer === undefined ? (await getTestAuthorities(crypto)).issuingCa : options.issuer,
    keyUsages: options.keyUsages ?? ['digitalSignature', 'nonRepudiation'],
    notBefore: options.notBefore ?? new Date('2020-03-14T12:00:00Z'),
    notAfter: options.notAfter ?? new Date('2039-03-14T12:00:00Z'),
  });
}

export async function getTestTrustStore(crypto: CryptoProvider): Promise<TrustStore> {
  const { root, issuingCa } = await getTestAuthorities(crypto);
  return { roots: [root.certificate], intermediates: [issuingCa.certificate], pinnedCertificates: [] };
}
