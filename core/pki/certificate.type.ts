import type { DigestAlgorithm, EllipticCurve, SignatureScheme } from '@/core/crypto-provider.type';

export type PublicKeyAlgorithm =
  { name: 'rsa'; modulusBitLength: number } | { name: 'ec'; curve: EllipticCurve } | { name: 'other' };

/** RFC 5280 section 4.2.1.3. */
export type KeyUsage =
  | 'digitalSignature'
  | 'nonRepudiation'
  | 'keyEncipherment'
  | 'dataEncipherment'
  | 'keyAgreement'
  | 'keyCertSign'
  | 'cRLSign';

export interface SignatureAlgorithm {
  scheme: SignatureScheme;
  digestAlgorithm: DigestAlgorithm;
}

export interface CertificateExtension {
  isCritical: boolean;
  valueDer: Uint8Array;
}

export interface Certificate {
  der: Uint8Array;
  /** Distinguished name, most specific attribute first. */
  subject: string;
  issuer: string;
  subjectCommonName: string;
  issuerCommonName: string;
  /** The common name as a person writes it: `KIM.ALEX.J.1234567890` becomes `Alex J. Kim`. */
  displayName: string;
  emailAddresses: string[];
  /** Hexadecimal. */
  serialNumber: string;
  notBefore: Date;
  notAfter: Date;
  /** SubjectPublicKeyInfo. */
  publicKeyDer: Uint8Array;
  publicKeyAlgorithm: PublicKeyAlgorithm;
  /** Null when the extension is absent, which permits every usage. */
  keyUsages: KeyUsage[] | null;
  /** Object identifiers. Null when the extension is absent. */
  extendedKeyUsages: string[] | null;
  subjectKeyIdentifier: Uint8Array | null;
  isCertificateAuthority: boolean;
  /** The subject and issuer names are equal. */
  isSelfIssued: boolean;
  /** See `DistinguishedName.canonicalName`. */
  canonicalSubject: string;
  canonicalIssuer: string;
  issuerDer: Uint8Array;
  serialNumberDer: Uint8Array;
  /** Keyed by object identifier. */
  extensions: ReadonlyMap<string, CertificateExtension>;
  /** The TBSCertificate, which `signature` covers. */
  signedDer: Uint8Array;
  /** Null when the algorithm is not supported. */
  signatureAlgorithm: SignatureAlgorithm | null;
  signature: Uint8Array;
}

export interface TrustStore {
  /** Roots that the user confirmed. They are trust anchors for the certificates that they issue. */
  roots: readonly Certificate[];
  /** Signers' certificates that the user confirmed. None is a trust anchor for another certificate. */
  pinnedCertificates: readonly Certificate[];
  /** Untrusted certificates that may complete a path to a root. */
  intermediates: readonly Certificate[];
}

export type UntrustedReason =
  'selfSigned' | 'unknownIssuer' | 'invalidPath' | 'usageNotPermitted' | 'weakAlgorithm';

export interface TrustEvaluation {
  /** Null when the certificate permits signing and has a valid path to a trust anchor. */
  untrustedReason: UntrustedReason | null;
  /** The path as far as it could be built, signer first. */
  chain: Certificate[];
}
