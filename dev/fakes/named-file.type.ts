/** A file outside the app: one that is handed to it, or that it shared. */
export interface NamedFile {
  name: string;
  bytes: Uint8Array;
}
