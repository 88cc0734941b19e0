import type { ByteSource } from '@/core/byte-source';

export interface FileHandle extends ByteSource {
  close(): void;
}

/**
 * The app's private directory, which is excluded from backups. Every path is relative to it, because the
 * iOS container path changes on update. A write to a full disk throws the `storageFull` error.
 */
export interface FileSystem {
  /** Returns the URI that native libraries take. Never store it. */
  getUri(path: string): string;
  hasFile(path: string): boolean;
  /** Throws when the file does not exist. */
  openFile(path: string): FileHandle;
  /** Returns the paths of all files below `directoryPath`, at any depth. Empty when it does not exist. */
  listFiles(directoryPath: string): Promise<string[]>;
  /** Creates parent directories, and replaces an existing file. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  appendToFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Creates parent directories. Rejects when `destinationPath` exists. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Like `copyFile`, from a `file://` or `content://` URI. Rejects with `fileUnreadable` when it cannot be read. */
  copyExternalFile(sourceUri: string, destinationPath: string): Promise<void>;
  /** An atomic rename. Creates parent directories. Rejects when `destinationPath` exists. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. Does nothing when `path` does not exist. */
  deletePath(path: string): Promise<void>;
}

/** A file that the user picked, or that another app handed over. */
export interface ExternalFile {
  uri: string;
  name: string;
  /** In bytes. Null when the provider does not report it. */
  size: number | null;
}
