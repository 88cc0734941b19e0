import type { Certificate, TrustStore } from '@/core/pki/certificate.type';
import { findIssuerChain } from '@/core/pki/path-building';
import type { AccountContext } from '@/services/account-context';
import type { IdentityRecord } from '@/types/identity.type';
import type { TrustedCertificateRecord } from '@/types/trusted-certificate.type';

import { getStoredCertificate } from './stored-certificate';

export function getTrustStore({ stores }: Pick<AccountContext, 'stores'>): TrustStore {
  return createTrustStore(stores.trustedCertificates.listRecords(), stores.identities.listRecords());
}

export function createTrustStore(
  records: readonly TrustedCertificateRecord[],
  identities: readonly IdentityRecord[],
): TrustStore {
  const listCertificates = (role: TrustedCertificateRecord['role']) =>
    records.filter((record) => record.role === role).map(getStoredCertificate);
  return {
    roots: listCertificates('root'),
    pinnedCertificates: [...listCertificates('pinned'), ...listOwnSelfSignedCertificates(identities)],
    intermediates: listCertificates('intermediate'),
  };
}

/** Certificates created on this device. They need no confirmation here, and are untrusted anywhere else. */
export function listOwnSelfSignedCertificates(identities: readonly IdentityRecord[]): Certificate[] {
  return identities.filter(({ type }) => type === 'selfSigned').map(getStoredCertificate);
}

/** Returns the chain to embed in a signature: `knownIssuers`, completed from the imported bundles. */
export function resolveIssuerChain(
  context: Pick<AccountContext, 'crypto' | 'stores'>,
  certificate: Certificate,
  knownIssuers: readonly Certificate[] = [],
): Promise<Certificate[]> {
  const { roots, intermediates } = getTrustStore(context);
  return findIssuerChain(context.crypto, certificate, [...knownIssuers, ...roots, ...intermediates]);
}
