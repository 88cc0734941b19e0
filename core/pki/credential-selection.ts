import type { CryptoProvider } from '@/core/crypto-provider.type';

import { permitsDocumentSigning } from './certificate-usage';
import type { Certificate } from './certificate.type';
import { findIssuerChain } from './path-building';
import { PkiError } from './pki-error';
import type { SoftwareCredential } from './software-key';

type CertifiedKey = Omit<SoftwareCredential, 'issuerCertificates'>;

const CHALLENGE_LENGTH = 32;

/** Pairs keys with certificates, and returns the pair that suits document signing best. */
export async function selectCredential(
  crypto: CryptoProvider,
  privateKeyDers: readonly Uint8Array[],
  certificates: readonly Certificate[],
): Promise<SoftwareCredential> {
  if (privateKeyDers.length === 0) throw new PkiError('pkcs12KeyMissing', 'file holds no key bag');
  const pairLists = await Promise.all(
    privateKeyDers.map((key) => findCertifiedKeys(crypto, key, certificates)),
  );
  const [bestPair] = pairLists.flat().sort(compareSuitability);
  if (!bestPair) {
    throw new PkiError(
      'pkcs12CertificateMissing',
      `none of ${certificates.length} certificates matches a key`,
    );
  }
  return {
    ...bestPair,
    issuerCertificates: await findIssuerChain(crypto, bestPair.certificate, certificates),
  };
}

/** A trial signature proves the pairing. Bag order and localKeyId attributes are unreliable. */
async function findCertifiedKeys(
  crypto: CryptoProvider,
  privateKeyDer: Uint8Array,
  certificates: readonly Certificate[],
): Promise<CertifiedKey[]> {
  const message = crypto.getRandomBytes(CHALLENGE_LENGTH);
  const signature = await crypto.signMessage(privateKeyDer, 'sha256', message).catch((cause: unknown) => {
    throw new PkiError('unsupportedKey', 'private key cannot sign a SHA-256 digest', { cause });
  });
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

function getUsageRank(certificate: Certificate): number {
  if (!permitsDocumentSigning(certificate)) return 0;
  return certificate.keyUsages?.includes('nonRepudiation') ? 2 : 1;
}

function compareSuitability(
  { certificate: first }: CertifiedKey,
  { certificate: second }: CertifiedKey,
): number {
  return getUsageRank(second) - getUsageRank(first) || second.notAfter.getTime() - first.notAfter.getTime();
}
