/** Values for the `boxShadow` style. */
export const SHADOWS = {
  card: '0 1px 3px rgba(15, 23, 42, 0.1)',
  raised: '0 4px 10px rgba(15, 23, 42, 0.2)',
  overlay: '0 12px 32px rgba(15, 23, 42, 0.28)',
} as const;
