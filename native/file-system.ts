import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { readChunks } from '@/core/byte-source';
import { StorageError } from '@/core/storage-error';
import type { FileHandle, FileSystem } from '@/types/file-system.type';

import { classifyWriteError } from './write-error';

const ROOT_URI = Paths.join(Paths.document, 'cachet-sign');

/** Encodes each segment here, because `Paths.join` leaves characters such as `[` that Java's URI rejects. */
function getUri(path: string): string {
  return [ROOT_URI, ...path.split('/').map(encodeURIComponent)].join('/');
}

function getFile(path: string): File {
  return new File(getUri(path));
}

async function writeTo(path: string, byteCount: number, write: (file: File) => unknown): Promise<void> {
  const file = getFile(path);
  try {
    new Directory(file.uri.slice(0, file.uri.lastIndexOf('/'))).create({
      idempotent: true,
      intermediates: true,
    });
    await write(file);
  } catch (error) {
    throw classifyWriteError(error, byteCount);
  }
}

/** Uses a handle because `File.write` with `append` raises an uncatchable exception on a full iOS disk. */
function writeBytes(file: File, mode: FileMode, bytes: Uint8Array): void {
  const handle = file.open(mode);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

function openFile(file: File): FileHandle {
  const handle = file.open(FileMode.ReadOnly);
  return {
    size: file.size,
    readRange(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: () => handle.close(),
  };
}

function listDescendants(directoryPath: string): string[] {
  const directory = new Directory(getUri(directoryPath));
  if (!directory.exists) return [];
  return directory.list().flatMap((entry) => {
    const entryPath = `${directoryPath}/${entry.name}`;
    return entry instanceof Directory ? listDescendants(entryPath) : entryPath;
  });
}

function deleteEntry(path: string): void {
  [getFile(path), new Directory(getUri(path))].find((entry) => entry.exists)?.delete();
}

function copyContents(source: File, destination: File): void {
  const handle = openFile(source);
  try {
    destination.create();
    for (const chunk of readChunks(handle)) writeBytes(destination, FileMode.Append, chunk);
  } finally {
    handle.close();
  }
}

async function copyUri(sourceUri: string, destinationPath: string): Promise<void> {
  const source = new File(sourceUri);
  // On iOS `File.copy` keeps the source's permissions, and nothing can be appended to a read-only copy.
  const mayBeReadOnly = sourceUri.startsWith('file://') && !sourceUri.startsWith(ROOT_URI);
  await writeTo(destinationPath, source.size, (destination) =>
    mayBeReadOnly ? copyContents(source, destination) : source.copy(destination),
  );
}

export const fileSystem: FileSystem = {
  getUri,
  openFile: (path) => openFile(getFile(path)),
  hasFile: (path) => getFile(path).exists,
  listFiles: (directoryPath) => Promise.resolve(directoryPath).then(listDescendants),
  writeFile: (path, bytes) =>
    writeTo(path, bytes.length, (file) => {
      file.create({ overwrite: true });
      writeBytes(file, FileMode.WriteOnly, bytes);
    }),
  appendToFile: (path, bytes) =>
    writeTo(path, bytes.length, (file) => writeBytes(file, FileMode.Append, bytes)),
  copyFile: (sourcePath, destinationPath) => copyUri(getUri(sourcePath), destinationPath),
  async copyExternalFile(sourceUri, destinationPath) {
    try {
      await copyUri(sourceUri, destinationPath);
    } catch (error) {
      if (error instanceof StorageError) throw error;
      throw new StorageError('fileUnreadable', 'Copying from sourceUri failed', { cause: error });
    }
  },
  moveFile: (sourcePath, destinationPath) =>
    writeTo(destinationPath, 0, (destination) => getFile(sourcePath).move(destination)),
  deletePath: (path) => Promise.resolve(path).then(deleteEntry),
};
