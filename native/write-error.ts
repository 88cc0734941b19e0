import { Paths } from 'expo-file-system';

import { StorageError } from '@/core/storage-error';

/** A write can fail while the system still reports some space, which it reserves for itself. */
const RESERVED_SPACE_BYTES = 10 * 1024 * 1024;

/**
 * Returns the `storageFull` error when `byteCount` bytes do not fit on the disk, and otherwise `error`.
 * Native errors have localized messages and no code, so the free space is the only evidence.
 */
export function classifyWriteError(error: unknown, byteCount: number): unknown {
  if (Paths.availableDiskSpace >= byteCount + RESERVED_SPACE_BYTES) return error;
  return new StorageError('storageFull', `No space is left for ${byteCount} bytes`, { cause: error });
}
