import type { CryptoProvider } from '@/core/crypto-provider.type';

import { getSigningDigestAlgorithm } from './certificate';
import type { Certificate } from './certificate.type';
import type { SigningKey } from './signing-key.type';

export interface SoftwareCredential {
  /** Unencrypted PKCS#8. */
  privateKeyDer: Uint8Array;
  certificate: Certificate;
  /** Nearest first. */
  issuerCertificates: readonly Certificate[];
}

export function createSoftwareSigningKey(
  crypto: CryptoProvider,
  { privateKeyDer, certificate, issuerCertificates }: SoftwareCredential,
): SigningKey {
  return {
    certificate,
    issuerCertificates,
    signMessage: (message) =>
      crypto.signMessage(privateKeyDer, getSigningDigestAlgorithm(certificate), message),
  };
}
