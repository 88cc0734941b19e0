export type ImportErrorCode =
  | 'photoUnreadable'
  | 'photosTooLarge'
  | 'templateSourceSigned'
  | 'templateSourceFilled'
  | 'templateFileMissing';
