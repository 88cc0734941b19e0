export type LibraryErrorCode =
  | 'packageFileMissing'
  | 'packageUpdated'
  | 'signatureSpaceExceeded'
  | 'layoutFinal'
  | 'signerWithoutSignatureField'
  | 'revisionNotVerified';
