import { concatUint8Arrays } from 'uint8array-extras';

import { StorageError } from '@/core/storage-error';
import type { ExternalFile, FileHandle, FileSystem } from '@/types/file-system.type';

import { createMemoryStorage, type EntryStorage } from './entry-storage';

const ROOT_URI = 'file:///app-private/';

export interface MemoryFileSystem extends FileSystem {
  /** Makes `bytes` readable through `copyExternalFile`, as a picker or another app does. */
  registerExternalFile(name: string, bytes: Uint8Array): ExternalFile;
  /** Reads a URI from `getUri` or `registerExternalFile`. Throws when the file does not exist. */
  readUri(uri: string): Uint8Array;
  /** A write that would bring the total size above `byteCount` throws `storageFull`. */
  setCapacity(byteCount: number): void;
  getOpenHandleCount(): number;
}

function assertRelativePath(path: string): void {
  if (path.split('/').some((segment) => ['', '.', '..'].includes(segment))) {
    throw new Error(`path "${path}" is not a normalized relative path`);
  }
}

export function createMemoryFileSystem(
  storage: EntryStorage<Uint8Array> = createMemoryStorage(),
): MemoryFileSystem {
  const externalFiles = new Map<string, Uint8Array>();
  const openHandles = new Set<FileHandle>();
  let capacityBytes = Infinity;

  function findBytes(path: string): Uint8Array | undefined {
    assertRelativePath(path);
    return storage.entries.get(path);
  }

  function readBytes(path: string): Uint8Array {
    const bytes = findBytes(path);
    if (!bytes) throw new Error(`No file exists at path "${path}"`);
    return bytes;
  }

  function listDescendants(directoryPath: string): string[] {
    assertRelativePath(directoryPath);
    return [...storage.entries.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  }

  function assertAbsent(path: string): void {
    if (findBytes(path)) throw new Error(`destinationPath "${path}" already exists`);
  }

  async function storeBytes(path: string, bytes: Uint8Array): Promise<void> {
    const usedBytes = [...storage.entries.values()].reduce((sum, { length }) => sum + length, 0);
    if (usedBytes - (findBytes(path)?.length ?? 0) + bytes.length > capacityBytes) {
      throw new StorageError(
        'storageFull',
        `Writing ${bytes.length} bytes exceeds capacity ${capacityBytes}`,
      );
    }
    await storage.setValue(path, bytes);
  }

  function openFile(path: string): FileHandle {
    const bytes = readBytes(path);
    const handle: FileHandle = {
      size: bytes.length,
      readRange(offset, length) {
        if (!openHandles.has(handle)) throw new Error(`The handle of path "${path}" is closed`);
        if (offset < 0 || length < 0)
          throw new RangeError(`offset ${offset} or length ${length} is negative`);
        return bytes.subarray(offset, offset + length);
      },
      close: () => void openHandles.delete(handle),
    };
    openHandles.add(handle);
    return handle;
  }

  return {
    openFile,
    getUri: (path) => ROOT_URI + encodeURI(path),
    hasFile: (path) => findBytes(path) !== undefined,
    listFiles: (directoryPath) => Promise.resolve(directoryPath).then(listDescendants),
    writeFile: (path, bytes) => storeBytes(path, new Uint8Array(bytes)),
    async appendToFile(path, bytes) {
      await storeBytes(path, concatUint8Arrays([readBytes(path), bytes]));
    },
    async copyFile(sourcePath, destinationPath) {
      assertAbsent(destinationPath);
      await storeBytes(destinationPath, readBytes(sourcePath));
    },
    async copyExternalFile(sourceUri, destinationPath) {
      assertAbsent(destinationPath);
      const bytes = externalFiles.get(sourceUri);
      if (!bytes) throw new StorageError('fileUnreadable', `sourceUri "${sourceUri}" is not registered`);
      await storeBytes(destinationPath, bytes);
    },
    async moveFile(sourcePath, destinationPath) {
      assertAbsent(destinationPath);
      await Promise.all([
        storage.setValue(destinationPath, readBytes(sourcePath)),
        storage.deleteValue(sourcePath),
      ]);
    },
    async deletePath(path) {
      await Promise.all([path, ...listDescendants(path)].map((key) => storage.deleteValue(key)));
    },
    registerExternalFile(name, bytes) {
      const uri = `content://external/${externalFiles.size}`;
      externalFiles.set(uri, new Uint8Array(bytes));
      return { uri, name, size: bytes.length };
    },
    readUri: (uri) => externalFiles.get(uri) ?? readBytes(decodeURI(uri.replace(ROOT_URI, ''))),
    setCapacity(byteCount) {
      capacityBytes = byteCount;
    },
    getOpenHandleCount: () => openHandles.size,
  };
}
