import type { CryptoProvider } from '@/core/crypto-provider.type';

import {
  assertCertificateCanSign,
  findCertificateProblem,
  permitsDocumentSigning,
} from './certificate-usage';
import type { Certificate } from './certificate.type';
import { findIssuerChain } from './path-building';
import { PkiError } from './pki-error';
import type { SoftwareCredential } from './software-key';

type CertifiedKey = Omit<SoftwareCredential, 'issuerCertificates'>;

const CHALLENGE_LENGTH = 32;

/** Pairs keys with certificates, and returns the pair that suits document signing best at `time`. */
export async function selectCredential(
  crypto: CryptoProvider,
  privateKeyDers: readonly Uint8Array[],
  certificates: readonly Certificate[],
  time: Date,
): Promise<SoftwareCredential> {
  if (privateKeyDers.length === 0) throw new PkiError('pkcs12KeyMissing', 'file holds no key bag');
  const results = await Promise.allSettled(
    privateKeyDers.map((key) => findCertifiedKeys(crypto, key, certificates)),
  );
  const [bestPair] = results
    .flatMap((result) => (result.status === 'fulfilled' ? result.value : []))
    .sort((first, second) => compareSuitability(first.certificate, second.certificate, time));
  if (!bestPair) {
    throw results.some(({ status }) => status === 'rejected')
      ? new PkiError('unsupportedKey', 'private key cannot sign a SHA-256 digest')
      : new PkiError('pkcs12CertificateMissing', `none of ${certificates.length} certificates matches a key`);
  }
  assertCertificateCanSign(bestPair.certificate, time);
  return {
    ...bestPair,
    issuerCertificates: await findIssuerChain(crypto, bestPair.certificate, certificates),
  };
}

/**
 * A trial signature proves the pairing, because bag order and localKeyId attributes are unreliable.
 * Rejects for a key of a type that cannot make that signature.
 */
async function findCertifiedKeys(
  crypto: CryptoProvider,
  privateKeyDer: Uint8Array,
  certificates: readonly Certificate[],
): Promise<CertifiedKey[]> {
  const message = crypto.getRandomBytes(CHALLENGE_LENGTH);
  const signature = await crypto.signMessage(privateKeyDer, 'sha256', message);
  const pairs: CertifiedKey[] = [];
  for (const certificate of certificates) {
    const { publicKeyDer, publicKeyAlgorithm } = certificate;
    const scheme = { name: publicKeyAlgorithm.name === 'rsa' ? 'rsaPkcs1' : 'ecdsa' } as const;
    if (
      await crypto.verifySignature({ publicKeyDer, scheme, digestAlgorithm: 'sha256', message, signature })
    ) {
      pairs.push({ privateKeyDer, certificate });
    }
  }
  return pairs;
}

/** An unusable signing certificate sorts before an encryption certificate, so that its error is reported. */
function getSuitabilityRank(certificate: Certificate, time: Date): number {
  if (!permitsDocumentSigning(certificate)) return 0;
  if (findCertificateProblem(certificate, time)) return 1;
  return certificate.keyUsages?.includes('nonRepudiation') ? 3 : 2;
}

function compareSuitability(first: Certificate, second: Certificate, time: Date): number {
  const rankDifference = getSuitabilityRank(second, time) - getSuitabilityRank(first, time);
  return rankDifference || second.notAfter.getTime() - first.notAfter.getTime();
}
