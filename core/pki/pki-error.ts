import { CodedError } from '@/core/coded-error';

export type PkiErrorCode =
  | 'malformedAsn1'
  | 'unsupportedAlgorithm'
  | 'unsupportedKey'
  | 'certificateExpired'
  | 'certificateNotYetValid'
  | 'certificateCannotSign';

export class PkiError extends CodedError<PkiErrorCode> {}
