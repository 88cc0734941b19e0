import type { IncomingFileSource } from '@/types/adapters.type';
import type { ExternalFile } from '@/types/file-system.type';

export interface IncomingFileQueue extends IncomingFileSource {
  /** Passes `files` to the listeners. Without a listener they wait for the first one. */
  deliverFiles(files: ExternalFile[]): void;
}

export function createIncomingFileQueue(): IncomingFileQueue {
  const listeners = new Set<(files: ExternalFile[]) => void>();
  const pendingFiles: ExternalFile[] = [];

  function flushPendingFiles(): void {
    if (pendingFiles.length === 0 || listeners.size === 0) return;
    const files = pendingFiles.splice(0);
    listeners.forEach((listener) => listener(files));
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      queueMicrotask(flushPendingFiles);
      return () => void listeners.delete(listener);
    },
    deliverFiles(files) {
      pendingFiles.push(...files);
      flushPendingFiles();
    },
  };
}
