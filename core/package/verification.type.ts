import type { CryptoProvider } from '@/core/crypto-provider.type';
import type { Certificate, TrustStore, UntrustedReason } from '@/core/pki/certificate.type';

import type { Decline, Manifest, ManifestSigner } from './manifest.schema';

export interface VerifierDependencies {
  crypto: CryptoProvider;
  trustStore: TrustStore;
  currentTime: Date;
}

export const VERIFY_RESULTS = ['valid', 'modified', 'untrusted', 'expired'] as const;
export type VerifyResult = (typeof VERIFY_RESULTS)[number];

export const SIGNER_STATES = ['pending', 'signed', 'declined'] as const;
type SignerState = (typeof SIGNER_STATES)[number];

export type ModificationKind =
  | 'signedBytesChanged'
  | 'signatureUnreadable'
  | 'structureDamaged'
  | 'pageContentChanged'
  | 'pagesChanged'
  | 'annotationChanged'
  | 'contentCovered'
  | 'fieldStructureChanged'
  | 'lockedFieldChanged'
  | 'otherSignerFieldChanged'
  | 'unsignedFieldChange'
  | 'formDataChanged'
  | 'manifestChanged'
  | 'signingOrderViolated'
  | 'signatureRemoved'
  | 'unexplainedChange';

/** A change that no rule permits. */
export interface Modification {
  kind: ModificationKind;
  pageIndex?: number;
  fieldLabel?: string;
}

/** A permitted change made after a signature. */
export interface FieldChange {
  fieldName: string;
  fieldLabel: string;
  /**
   * `signed` covers signatures and initials, whose values are empty. `appearanceChanged` means that the
   * field is drawn differently although its value is the same.
   */
  kind: 'filled' | 'signed' | 'appearanceChanged';
  oldValue: string;
  newValue: string;
}

export interface SignatureVerification {
  fieldName: string;
  /** The manifest signer who owns the field. Null for a signature outside the current package. */
  signerId: string | null;
  /** Null when the signature cannot be parsed. */
  certificate: Certificate | null;
  /** Signer first. */
  chain: Certificate[];
  /** From the signer's clock. */
  signingTime: Date | null;
  /** The length of the signed revision, which is a prefix of the file. */
  signedByteCount: number;
  /** Hexadecimal digest of the byte range. Null when the range is invalid. */
  byteRangeHash: string | null;
  /** Empty when the signed content is unchanged. */
  modifications: Modification[];
  untrustedReason: UntrustedReason | null;
  isCertificateCurrentlyValid: boolean;
  wasCertificateValidAtSigning: boolean;
  /** `signingTime` is earlier than the previous signature's. */
  isSigningTimeOutOfOrder: boolean;
  laterFieldChanges: FieldChange[];
  verifyResult: VerifyResult;
}

export interface VerifiedSigner extends ManifestSigner {
  state: SignerState;
  signedAt: Date | null;
}

export interface VerifiedPackage {
  manifest: Manifest;
  /** The length of the file before this package's prepare revision. */
  originalByteCount: number;
  signers: VerifiedSigner[];
  /** Present only when it names the next pending signer. */
  decline: Decline | null;
}

export interface DocumentVerification {
  /** Oldest first. Document timestamps and usage-rights signatures are not listed. */
  signatures: SignatureVerification[];
  /** Every forbidden change in the file, including those made before the first signature. */
  modifications: Modification[];
  /** Null when the file has no manifest. */
  verifiedPackage: VerifiedPackage | null;
}
