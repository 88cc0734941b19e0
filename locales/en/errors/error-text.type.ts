export interface ErrorText {
  /** What happened. */
  title: string;
  /** What to do next. */
  description: string;
}
