import { closeSync, fstatSync, openSync, readSync, renameSync, rmSync, writeFileSync } from 'node:fs';

import { type ByteSource, readChunks } from '@/core/byte-source';
import { CodedError } from '@/core/coded-error';
import { StorageError } from '@/core/storage-error';

function openForReading(filePath: string): number {
  try {
    return openSync(filePath, 'r');
  } catch (error) {
    throw new StorageError('fileUnreadable', `Cannot read ${filePath}`, { cause: error });
  }
}

/** Runs `task` with ranged reads of the file, as the app does on a phone. */
export async function withFileSource<Result>(
  filePath: string,
  task: (source: ByteSource) => Result | Promise<Result>,
): Promise<Result> {
  const descriptor = openForReading(filePath);
  try {
    const stats = fstatSync(descriptor);
    if (!stats.isFile()) throw new StorageError('fileUnreadable', `${filePath} is not a regular file`);
    return await task({
      size: stats.size,
      readRange(offset, length) {
        const bytes = new Uint8Array(Math.max(0, Math.min(length, stats.size - offset)));
        return bytes.subarray(0, readSync(descriptor, bytes, 0, bytes.length, offset));
      },
    });
  } finally {
    closeSync(descriptor);
  }
}

export function readFileBytes(filePath: string): Promise<Uint8Array> {
  return withFileSource(filePath, (source) => source.readRange(0, source.size));
}

/** Writes a temporary file and renames it, so that a failure leaves `filePath` as it was. */
export function writeFileAtomically(filePath: string, source: ByteSource): void {
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  try {
    writeFileSync(temporaryPath, '');
    for (const chunk of readChunks(source)) writeFileSync(temporaryPath, chunk, { flag: 'a' });
    renameSync(temporaryPath, filePath);
  } catch (error) {
    rmSync(temporaryPath, { force: true });
    throw new CodedError('fileUnwritable', `Cannot write ${filePath}`, { cause: error });
  }
}
