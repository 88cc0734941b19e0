import type { FileTransfer } from '@/types/file-transfer.type';

import type { MemoryFileSystem } from './memory-file-system';

/** `fetch` reports no upload progress, so each transfer reports once, when its body is complete. */
export function createFetchFileTransfer(fileSystem: MemoryFileSystem): FileTransfer {
  return {
    async uploadFile({ url, headers, path, signal, onProgress }) {
      const body = new Uint8Array(fileSystem.readUri(fileSystem.getUri(path)));
      const response = await fetch(url, { method: 'PUT', headers, body, signal });
      onProgress(body.length, body.length);
      return { status: response.status, body: await response.text() };
    },

    async downloadFile({ url, headers, path, signal, onProgress }) {
      const response = await fetch(url, { headers, signal });
      const body = new Uint8Array(await response.arrayBuffer());
      if (response.ok) {
        onProgress(body.length, body.length);
        await fileSystem.writeFile(path, body);
      }
      return { status: response.status };
    },
  };
}
