/** date-fns patterns that a Date signed field can use. */
export const DATE_FORMATS = ['yyyy-MM-dd', 'yyyyMMdd', 'MM/dd/yyyy', 'dd MMM yyyy', 'MMMM d, yyyy'] as const;

export type DateFormat = (typeof DATE_FORMATS)[number];

export const DEFAULT_DATE_FORMAT: DateFormat = 'yyyy-MM-dd';
