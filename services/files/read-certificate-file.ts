import { PkiError } from '@/core/pki/pki-error';
import type { AccountContext } from '@/services/account-context';
import type { ExternalFile } from '@/types/file-system.type';

import { withOpenFile, withTemporaryPath } from './account-files';

export type CertificateFileContext = Pick<AccountContext, 'fileSystem' | 'generateId' | 'getUser'>;

const MAX_FILE_MEGABYTES = 2;

function assertFileSize(size: number): void {
  if (size > MAX_FILE_MEGABYTES * 1024 * 1024) {
    throw new PkiError('certificateFileTooLarge', `file size ${size} exceeds ${MAX_FILE_MEGABYTES} MB`, {
      details: { maxMegabytes: MAX_FILE_MEGABYTES },
    });
  }
}

/** Reads a picked PKCS#12 file or certificate bundle into memory. */
export async function readCertificateFile(
  context: CertificateFileContext,
  file: ExternalFile,
): Promise<Uint8Array> {
  assertFileSize(file.size ?? 0);
  return withTemporaryPath(context, async (temporaryPath) => {
    await context.fileSystem.copyExternalFile(file.uri, temporaryPath);
    return withOpenFile(context.fileSystem, temporaryPath, (source) => {
      assertFileSize(source.size);
      return source.readRange(0, source.size);
    });
  });
}
