import type { ShareSheet } from '@/types/adapters.type';

import type { MemoryFileSystem } from './memory-file-system';

/** A file as another app received it. */
export interface OutgoingFile {
  name: string;
  bytes: Uint8Array;
}

export interface FakeShareSheet extends ShareSheet {
  readonly sharedFiles: (OutgoingFile & { mimeType: string })[];
}

export function readOutgoingFile(fileSystem: MemoryFileSystem, uri: string): OutgoingFile {
  return { name: decodeURI(uri.slice(uri.lastIndexOf('/') + 1)), bytes: fileSystem.readUri(uri) };
}

export function createFakeShareSheet(fileSystem: MemoryFileSystem): FakeShareSheet {
  const sharedFiles: FakeShareSheet['sharedFiles'] = [];
  return {
    sharedFiles,
    async shareFile(uri, mimeType) {
      await Promise.resolve();
      sharedFiles.push({ ...readOutgoingFile(fileSystem, uri), mimeType });
    },
  };
}
