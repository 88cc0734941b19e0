import type { CryptoProvider } from '@/core/crypto-provider.type';
import { getCertificateFingerprint, isIssuedBy } from '@/core/pki/certificate';
import { readCertificateBundle } from '@/core/pki/certificate-bundle';
import type { Certificate, TrustEvaluation } from '@/core/pki/certificate.type';
import { permitsIssuing } from '@/core/pki/path-constraints';
import type { AccountContext } from '@/services/account-context';
import { type CertificateFileContext, readCertificateFile } from '@/services/files/read-certificate-file';
import type { ExternalFile } from '@/types/file-system.type';
import type { TrustedCertificateRecord } from '@/types/trusted-certificate.type';

type TrustRole = TrustedCertificateRecord['role'];

/** A certificate and the role that it would have once the user confirms it. */
export interface TrustCandidate<Role extends TrustRole = TrustRole> {
  certificate: Certificate;
  fingerprint: string;
  role: Role;
}

export type AnchorCandidate = TrustCandidate<'root' | 'pinned'>;

export function isAnchorCandidate(candidate: TrustCandidate): candidate is AnchorCandidate {
  return candidate.role !== 'intermediate';
}

/** Returns the certificates of `file` that the trust store lacks, each once. It stores nothing. */
export async function readTrustCandidates(
  context: CertificateFileContext & Pick<AccountContext, 'crypto' | 'stores'>,
  file: ExternalFile,
): Promise<TrustCandidate[]> {
  const { crypto, stores } = context;
  const candidates = new Map<string, TrustCandidate>();
  for (const certificate of readCertificateBundle(await readCertificateFile(context, file))) {
    const candidate = createTrustCandidate(crypto, certificate, await determineRole(crypto, certificate));
    const isStored = stores.trustedCertificates.findRecord(candidate.fingerprint)?.role === candidate.role;
    if (!isStored) candidates.set(candidate.fingerprint, candidate);
  }
  return [...candidates.values()];
}

/** Returns the certificate whose confirmation would anchor `chain`, or null when the chain holds none. */
export function findTrustCandidate(
  crypto: CryptoProvider,
  { chain, untrustedReason }: TrustEvaluation,
): AnchorCandidate | null {
  const topCertificate = chain.at(-1);
  if (!topCertificate?.isSelfIssued) return null;
  // A signer's own certificate is only pinned, even when it claims to be an authority.
  if (untrustedReason === 'selfSigned') return createTrustCandidate(crypto, topCertificate, 'pinned');
  const isUnknownRoot = untrustedReason === 'unknownIssuer' && permitsIssuing(topCertificate);
  return isUnknownRoot ? createTrustCandidate(crypto, topCertificate, 'root') : null;
}

export function createTrustCandidate<Role extends TrustRole>(
  crypto: CryptoProvider,
  certificate: Certificate,
  role: Role,
): TrustCandidate<Role> {
  return { certificate, role, fingerprint: getCertificateFingerprint(crypto, certificate) };
}

async function determineRole(crypto: CryptoProvider, certificate: Certificate): Promise<TrustRole> {
  if (!permitsIssuing(certificate)) return 'pinned';
  return (await isIssuedBy(crypto, certificate, certificate)) ? 'root' : 'intermediate';
}
