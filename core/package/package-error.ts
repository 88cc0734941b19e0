import { CodedError } from '@/core/coded-error';

import type { FieldProblem } from './package.type';

export type PackageErrorCode =
  | FieldProblem['code']
  | 'documentModified'
  | 'signingNotPermitted'
  | 'flatteningNotPermitted'
  | 'packageInProgress'
  | 'packageDeclined'
  | 'signerNotPending'
  | 'signerOutOfOrder'
  | 'lockConflict'
  | 'fieldCoversContent'
  | 'requiredFieldUnfillable'
  | 'fieldNotEditable';

export class PackageError extends CodedError<PackageErrorCode> {}
