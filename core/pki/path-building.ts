import type { CryptoProvider } from '@/core/crypto-provider.type';

import { isIssuedBy, isSameCertificate } from './certificate';
import type { Certificate } from './certificate.type';

/** Follows issuers through `candidates`, nearest first, without deciding whether any is trusted. */
export async function findIssuerChain(
  crypto: CryptoProvider,
  certificate: Certificate,
  candidates: readonly Certificate[],
): Promise<Certificate[]> {
  const otherCandidates = candidates.filter((candidate) => !isSameCertificate(candidate, certificate));
  for (const candidate of otherCandidates) {
    if (candidate.isCertificateAuthority && (await isIssuedBy(crypto, certificate, candidate))) {
      return [candidate, ...(await findIssuerChain(crypto, candidate, otherCandidates))];
    }
  }
  return [];
}
