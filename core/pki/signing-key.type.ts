import type { Certificate } from './certificate.type';

/** A private key on a card or in software. */
export interface SigningKey {
  certificate: Certificate;
  /** The known issuers of `certificate`, nearest first. */
  issuerCertificates: readonly Certificate[];
  /**
   * Hashes `message` with `getSigningDigestAlgorithm(certificate)` and signs it with RSA PKCS#1 v1.5,
   * or with ECDSA as DER `SEQUENCE{r, s}`.
   */
  signMessage(message: Uint8Array): Promise<Uint8Array>;
}
