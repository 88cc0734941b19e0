import { File } from 'expo-file-system';
import * as Linking from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Platform } from 'react-native';

import { ANDROID_SHARE_URL } from '@/constants/incoming-urls';
import { androidSupport } from '@/modules/android-support';
import type { IncomingFileSource } from '@/types/adapters.type';
import type { ExternalFile } from '@/types/file-system.type';

import { createIncomingFileQueue } from './incoming-file-queue';
import { allocateTemporaryFile } from './temporary-copies';

/** iOS copies an opened file into the app's Inbox and never deletes it, so it moves to the cache. */
async function receiveIosFiles(url: string): Promise<ExternalFile[]> {
  if (!url.startsWith('file://')) return [];
  const file = new File(url);
  const { name, size } = file;
  if (file.exists && file.parentDirectory.name.endsWith('Inbox')) await file.move(allocateTemporaryFile());
  return [{ uri: file.uri, name, size }];
}

function takeSharedValues(): string[] {
  const values = getSharedPayloads().map((payload) => payload.value);
  clearSharedPayloads();
  return values;
}

/** Accepts only `content://`: a `file://` URI from another app could name this app's private files. */
async function receiveAndroidFiles(url: string): Promise<ExternalFile[]> {
  const uris = url === ANDROID_SHARE_URL ? takeSharedValues() : [url];
  return Promise.all(
    uris
      .filter((uri) => uri.startsWith('content://'))
      .map(async (uri) => {
        const file = new File(uri);
        return { uri, name: (await androidSupport?.getDisplayName(uri)) ?? file.name, size: file.size };
      }),
  );
}

export function createIncomingFileSource(onError: (error: unknown) => void): IncomingFileSource {
  const queue = createIncomingFileQueue();
  const receiveFiles = Platform.OS === 'ios' ? receiveIosFiles : receiveAndroidFiles;

  async function handleUrl(url: string | null): Promise<void> {
    if (url !== null) queue.deliverFiles(await receiveFiles(url));
  }

  Linking.getInitialURL().then(handleUrl).catch(onError);
  Linking.addEventListener('url', ({ url }) => void handleUrl(url).catch(onError));
  return queue;
}
