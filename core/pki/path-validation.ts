import type { CryptoProvider } from '@/core/crypto-provider.type';

import { isSameCertificate } from './certificate';
import { permitsDocumentSigning } from './certificate-usage';
import type { Certificate, TrustEvaluation, TrustStore } from './certificate.type';
import { findIssuerChain } from './path-building';

export interface TrustRequest {
  certificate: Certificate;
  extraCertificates: readonly Certificate[];
  trustStore: TrustStore;
  time: Date;
}

export async function evaluateTrust(crypto: CryptoProvider, request: TrustRequest): Promise<TrustEvaluation> {
  const { certificate, extraCertificates, trustStore } = request;
  const candidates = [...trustStore.roots, ...trustStore.intermediates, ...extraCertificates];
  const chain = [certificate, ...(await findIssuerChain(crypto, certificate, candidates))];
  const isAnchored =
    trustStore.pinnedCertificates.some((pinned) => isSameCertificate(pinned, certificate)) ||
    trustStore.roots.some((root) => chain.some((member) => isSameCertificate(root, member)));
  if (!permitsDocumentSigning(certificate)) return { chain, untrustedReason: 'usageNotPermitted' };
  if (isAnchored) return { chain, untrustedReason: null };
  return { chain, untrustedReason: certificate.isSelfIssued ? 'selfSigned' : 'unknownIssuer' };
}
