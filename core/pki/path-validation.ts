import { clamp } from 'date-fns/clamp';

import type { CryptoProvider } from '@/core/crypto-provider.type';

import { isWeakDigestAlgorithm } from './algorithms';
import { isSameCertificate } from './certificate';
import { hasWeakKey, permitsDocumentSigning } from './certificate-usage';
import type { Certificate, TrustEvaluation, TrustStore, UntrustedReason } from './certificate.type';
import { findIssuerChain, searchPaths } from './path-building';
import { satisfiesPathConstraints } from './path-constraints';

export interface TrustRequest {
  certificate: Certificate;
  /** Untrusted certificates that may complete a path, such as those embedded in the signature. */
  extraCertificates: readonly Certificate[];
  trustStore: TrustStore;
  time: Date;
}

/** The validity period of `request.certificate` is a separate fact: see `getCertificateValidity`. */
export async function evaluateTrust(crypto: CryptoProvider, request: TrustRequest): Promise<TrustEvaluation> {
  const { certificate } = request;
  const { chain, untrustedReason } =
    (await evaluateAnchoredPaths(crypto, request)) ?? (await evaluatePartialPath(crypto, request));
  // These come first, because trusting another root would not resolve them.
  if (!permitsDocumentSigning(certificate)) return { chain, untrustedReason: 'usageNotPermitted' };
  if (hasWeakKey(certificate)) return { chain, untrustedReason: 'weakAlgorithm' };
  return { chain, untrustedReason };
}

/** Returns the first valid path to a trust anchor, else the first invalid one, else null. */
async function evaluateAnchoredPaths(
  crypto: CryptoProvider,
  { certificate, extraCertificates, trustStore, time }: TrustRequest,
): Promise<TrustEvaluation | null> {
  if (trustStore.pinnedCertificates.some((pinned) => isSameCertificate(pinned, certificate))) {
    return { chain: [certificate], untrustedReason: null };
  }
  // The issuers of an expired certificate are validated at its expiry, so that expiry is not also distrust.
  const validationTime = clamp(time, { start: certificate.notBefore, end: certificate.notAfter });
  const evaluations: TrustEvaluation[] = [];
  await searchPaths(crypto, {
    certificate,
    roots: trustStore.roots,
    intermediates: [...trustStore.intermediates, ...extraCertificates],
    visitPath(chain) {
      const untrustedReason = findPathProblem(certificate, chain.slice(1), validationTime);
      evaluations.push({ chain, untrustedReason });
      return untrustedReason === null;
    },
  });
  return evaluations.find(({ untrustedReason }) => untrustedReason === null) ?? evaluations[0] ?? null;
}

async function evaluatePartialPath(
  crypto: CryptoProvider,
  { certificate, extraCertificates, trustStore }: TrustRequest,
): Promise<TrustEvaluation> {
  const issuers = await findIssuerChain(crypto, certificate, [
    ...extraCertificates,
    ...trustStore.intermediates,
  ]);
  return {
    chain: [certificate, ...issuers],
    untrustedReason: certificate.isSelfIssued ? 'selfSigned' : 'unknownIssuer',
  };
}

function findPathProblem(signer: Certificate, issuers: Certificate[], time: Date): UntrustedReason | null {
  if (!satisfiesPathConstraints(signer, issuers, time)) return 'invalidPath';
  // A root is trusted by its fingerprint, so the strength of its own signature is irrelevant.
  const issuedCertificates = [signer, ...issuers].slice(0, -1);
  return issuers.some(hasWeakKey) || issuedCertificates.some(hasWeakSignature) ? 'weakAlgorithm' : null;
}

function hasWeakSignature({ signatureAlgorithm }: Certificate): boolean {
  return !signatureAlgorithm || isWeakDigestAlgorithm(signatureAlgorithm.digestAlgorithm);
}
