import { CodedError } from '@/core/coded-error';

export type PkiErrorCode =
  | 'malformedAsn1'
  | 'unsupportedAlgorithm'
  | 'unsupportedKey'
  | 'certificateExpired'
  | 'certificateNotYetValid'
  | 'certificateCannotSign'
  | 'passwordIncorrect'
  | 'notPkcs12'
  | 'pkcs12KeyMissing'
  | 'pkcs12CertificateMissing'
  | 'pkcs12MultiplePasswords'
  | 'noCertificatesFound'
  | 'certificateFileTooLarge'
  | 'identityExists'
  | 'identityKeyMissing';

export class PkiError extends CodedError<PkiErrorCode> {}
