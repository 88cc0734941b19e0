import type { CryptoProvider } from '@/core/crypto-provider.type';

import { isIssuedBy, isSameCertificate } from './certificate';
import type { Certificate } from './certificate.type';

export interface PathSearch {
  certificate: Certificate;
  roots: readonly Certificate[];
  intermediates: readonly Certificate[];
  /** Receives each path whose names and signatures chain to a root, signer first. True ends the search. */
  visitPath: (path: Certificate[]) => boolean;
}

const MAX_PATH_LENGTH = 12;
/** Cross-certified authorities form cycles, and a hostile signature can embed any number of certificates. */
const MAX_SIGNATURE_CHECK_COUNT = 200;

/** Like `isIssuedBy`, but false for every call after the first `MAX_SIGNATURE_CHECK_COUNT`. */
function createBoundedIssuerCheck(crypto: CryptoProvider) {
  let checkCount = 0;
  return async (certificate: Certificate, issuer: Certificate) =>
    checkCount++ < MAX_SIGNATURE_CHECK_COUNT && isIssuedBy(crypto, certificate, issuer);
}

function listPossibleIssuers(
  certificate: Certificate,
  path: readonly Certificate[],
  candidates: readonly Certificate[],
): Certificate[] {
  if (path.length >= MAX_PATH_LENGTH) return [];
  return candidates.filter(
    (candidate) =>
      candidate.canonicalSubject === certificate.canonicalIssuer &&
      !path.some((member) => isSameCertificate(member, candidate)),
  );
}

/** Returns the intermediates whose names chain to one of `roots`, those nearest to a root first. */
export function listSubordinates(
  roots: readonly Certificate[],
  intermediates: readonly Certificate[],
): Certificate[] {
  const subordinates = new Set<Certificate>();
  let issuers = roots;
  for (let depth = 1; depth < MAX_PATH_LENGTH && issuers.length > 0; depth++) {
    const issuerNames = new Set(issuers.map(({ canonicalSubject }) => canonicalSubject));
    issuers = intermediates.filter(
      (item) => issuerNames.has(item.canonicalIssuer) && !subordinates.has(item),
    );
    for (const issuer of issuers) subordinates.add(issuer);
  }
  return [...subordinates];
}

/** Searches depth first, and only through certificates whose names lead to a root (RFC 4158 section 3.5). */
export async function searchPaths(crypto: CryptoProvider, search: PathSearch): Promise<void> {
  const { roots, intermediates, visitPath } = search;
  const candidates = [...roots, ...listSubordinates(roots, intermediates)];
  const checkIssuer = createBoundedIssuerCheck(crypto);

  async function extendPath(certificate: Certificate, precedingPath: Certificate[]): Promise<boolean> {
    const path = [...precedingPath, certificate];
    if (roots.some((root) => isSameCertificate(root, certificate))) return visitPath(path);
    for (const issuer of listPossibleIssuers(certificate, path, candidates)) {
      if ((await checkIssuer(certificate, issuer)) && (await extendPath(issuer, path))) return true;
    }
    return false;
  }

  await extendPath(search.certificate, []);
}

/** Follows issuers through `candidates`, nearest first, without deciding whether any is trusted. */
export async function findIssuerChain(
  crypto: CryptoProvider,
  signerCertificate: Certificate,
  candidates: readonly Certificate[],
): Promise<Certificate[]> {
  const checkIssuer = createBoundedIssuerCheck(crypto);

  async function extendPath(certificate: Certificate, precedingPath: Certificate[]): Promise<Certificate[]> {
    const path = [...precedingPath, certificate];
    if (certificate.isSelfIssued) return path;
    // A root ends the chain sooner than a cross-certificate of the same authority.
    const issuers = listPossibleIssuers(certificate, path, candidates).sort(
      (first, second) => Number(second.isSelfIssued) - Number(first.isSelfIssued),
    );
    for (const issuer of issuers) {
      if (await checkIssuer(certificate, issuer)) return extendPath(issuer, path);
    }
    return path;
  }

  return (await extendPath(signerCertificate, [])).slice(1);
}
