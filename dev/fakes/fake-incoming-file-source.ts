import type { IncomingFileSource } from '@/types/adapters.type';
import type { ExternalFile } from '@/types/file-system.type';

import { createEventEmitter } from './event-emitter';

export interface FakeIncomingFileSource extends IncomingFileSource {
  /** Hands `files` to the app as "open in" does. Without a listener they wait for the first one. */
  deliverFiles(files: ExternalFile[]): void;
}

export function createFakeIncomingFileSource(): FakeIncomingFileSource {
  const emitter = createEventEmitter<ExternalFile[]>();
  const pendingFiles: ExternalFile[] = [];

  function flushPendingFiles(): void {
    if (pendingFiles.length > 0 && emitter.hasListeners()) emitter.emitEvent(pendingFiles.splice(0));
  }

  return {
    subscribe(listener) {
      queueMicrotask(flushPendingFiles);
      return emitter.subscribe(listener);
    },
    deliverFiles(files) {
      pendingFiles.push(...files);
      flushPendingFiles();
    },
  };
}
