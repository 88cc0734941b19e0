/** ISO 32000-2 table 167. */
export const ANNOTATION_FLAGS = {
  hidden: 1 << 1,
  print: 1 << 2,
  noView: 1 << 5,
  readOnly: 1 << 6,
  locked: 1 << 7,
  lockedContents: 1 << 9,
} as const;
