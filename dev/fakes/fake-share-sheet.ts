import type { ShareSheet } from '@/types/adapters.type';

import type { MemoryFileSystem } from './memory-file-system';
import type { NamedFile } from './named-file.type';

export interface FakeShareSheet extends ShareSheet {
  readonly sharedFiles: (NamedFile & { mimeType: string })[];
}

export function readOutgoingFile(fileSystem: MemoryFileSystem, uri: string): NamedFile {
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
