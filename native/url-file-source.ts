import type { IncomingFileSource } from '@/types/adapters.type';
import type { ExternalFile } from '@/types/file-system.type';

import { createIncomingFileQueue } from './incoming-file-queue';

/** The part of expo-linking that reports the URLs with which the app is opened. */
export interface LinkingModule {
  /** Returns the latest URL until `clearInitialURL` is called, also one that no listener received. */
  getLinkingURL(): string | null;
  clearInitialURL(): void;
  addEventListener(type: 'url', listener: (event: { url: string }) => void): unknown;
}

/** Reports the files that `receiveFiles` finds for each URL, once. */
export function createUrlFileSource(
  linking: LinkingModule,
  receiveFiles: (url: string | null) => Promise<ExternalFile[]>,
  onError: (error: unknown) => void,
): IncomingFileSource {
  const queue = createIncomingFileQueue();

  function consumeUrl(url: string | null): void {
    linking.clearInitialURL();
    receiveFiles(url)
      .then((files) => queue.deliverFiles(files))
      .catch(onError);
  }

  linking.addEventListener('url', ({ url }) => consumeUrl(url));
  return {
    subscribe(listener) {
      // Android can start a new activity in a running JavaScript runtime. That mounts the app again, and
      // emits no `url` event.
      consumeUrl(linking.getLinkingURL());
      return queue.subscribe(listener);
    },
  };
}
