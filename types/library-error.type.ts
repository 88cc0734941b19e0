export type LibraryErrorCode =
  'packageFileMissing' | 'layoutFinal' | 'signerWithoutSignatureField' | 'revisionNotVerified';
