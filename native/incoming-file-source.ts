import { File } from 'expo-file-system';
import * as Linking from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Platform } from 'react-native';

import { androidSupport } from '@/modules/android-support';
import type { IncomingFileSource } from '@/types/adapters.type';
import type { ExternalFile } from '@/types/file-system.type';

import { allocateTemporaryFile } from './temporary-copies';
import { createUrlFileSource } from './url-file-source';

/** iOS copies an opened file into the app's Inbox and never deletes it, so it moves to the cache. */
async function receiveIosFiles(url: string | null): Promise<ExternalFile[]> {
  if (!url?.startsWith('file://')) return [];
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
async function receiveAndroidFiles(url: string | null): Promise<ExternalFile[]> {
  // A share that restarts the process has no URL.
  const uris = takeSharedValues().concat(url ?? []);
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
  const receiveFiles = Platform.OS === 'ios' ? receiveIosFiles : receiveAndroidFiles;
  return createUrlFileSource(Linking, receiveFiles, onError);
}
