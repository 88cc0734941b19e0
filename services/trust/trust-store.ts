import type { Certificate, TrustStore } from '@/core/pki/certificate.type';
import { findIssuerChain } from '@/core/pki/path-building';
import type { AccountContext } from '@/services/account-context';
import type { TrustedCertificateRecord } from '@/types/trusted-certificate.type';

import { getStoredCertificate } from './stored-certificate';

export function getTrustStore(context: Pick<AccountContext, 'stores'>): TrustStore {
  const records = context.stores.trustedCertificates.listRecords();
  const listCertificates = (role: TrustedCertificateRecord['role']) =>
    records.filter((record) => record.role === role).map(getStoredCertificate);
  return {
    roots: listCertificates('root'),
    pinnedCertificates: [...listCertificates('pinned'), ...listOwnSelfSignedCertificates(context)],
    intermediates: listCertificates('intermediate'),
  };
}

/** Certificates created on this device. They need no confirmation here, and are untrusted anywhere else. */
export function listOwnSelfSignedCertificates({ stores }: Pick<AccountContext, 'stores'>): Certificate[] {
  return stores.identities
    .listRecords()
    .filter(({ type }) => type === 'selfSigned')
    .map(getStoredCertificate);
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
