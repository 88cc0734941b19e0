import { DownloadTask, File, UploadTask } from 'expo-file-system';

import type { FileTransfer } from '@/types/file-transfer.type';

import { fileSystem } from './file-system';
import { classifyWriteError } from './write-error';

/** An iOS background session waits for the network and retries by itself, which is the Outbox's job. */
const SESSION_TYPE = 'foreground';

/** On both platforms a refused download reports its status only in the error's message. */
function findHttpStatus(error: unknown): number | undefined {
  const match = error instanceof Error ? /\bHTTP (\d{3})\b/.exec(error.message) : null;
  return match ? Number(match[1]) : undefined;
}

export const fileTransfer: FileTransfer = {
  async uploadFile({ url, headers, path, signal, onProgress }) {
    const task = new UploadTask(new File(fileSystem.getUri(path)), url, {
      httpMethod: 'PUT',
      sessionType: SESSION_TYPE,
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent, totalBytes),
    });
    try {
      return await task.uploadAsync();
    } finally {
      task.release();
    }
  },

  async downloadFile({ url, headers, path, signal, onProgress }) {
    const task = new DownloadTask(url, new File(fileSystem.getUri(path)), {
      sessionType: SESSION_TYPE,
      headers,
      signal,
      onProgress: ({ bytesWritten, totalBytes }) => onProgress(bytesWritten, totalBytes),
    });
    try {
      await task.downloadAsync();
      return { status: 200 };
    } catch (error) {
      const status = findHttpStatus(error);
      if (status === undefined) throw classifyWriteError(error, 0);
      return { status };
    } finally {
      task.release();
    }
  },
};
