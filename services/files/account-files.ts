import { type ByteSource, readChunks } from '@/core/byte-source';
import type { AccountContext } from '@/services/account-context';
import type { FileSystem } from '@/types/file-system.type';

type AccountDirectoryName = 'outbox' | 'packages' | 'templates' | 'temporary';

export function getUserDirectory(userId: string): string {
  return `users/${userId}`;
}

export function getAccountDirectory(
  context: Pick<AccountContext, 'getUser'>,
  name: AccountDirectoryName,
): string {
  return `${getUserDirectory(context.getUser().id)}/${name}`;
}

export async function deleteUnreferencedFiles(
  context: Pick<AccountContext, 'fileSystem' | 'getUser'>,
  directoryName: AccountDirectoryName,
  referencedPaths: readonly string[],
): Promise<void> {
  const referencedPathSet = new Set(referencedPaths);
  for (const path of await context.fileSystem.listFiles(getAccountDirectory(context, directoryName))) {
    if (!referencedPathSet.has(path)) await context.fileSystem.deletePath(path);
  }
}

/** Runs `task` with the file at `path` open, and closes it afterwards. */
export async function withOpenFile<Result>(
  fileSystem: FileSystem,
  path: string,
  task: (source: ByteSource) => Result | Promise<Result>,
): Promise<Result> {
  const fileHandle = fileSystem.openFile(path);
  try {
    return await task(fileHandle);
  } finally {
    fileHandle.close();
  }
}

/** Runs `task` with an unused path, and deletes whatever is left there. Start-up deletes it after a crash. */
export async function withTemporaryPath<Result>(
  context: Pick<AccountContext, 'fileSystem' | 'generateId' | 'getUser'>,
  task: (temporaryPath: string) => Promise<Result>,
): Promise<Result> {
  const temporaryPath = `${getAccountDirectory(context, 'temporary')}/${context.generateId()}`;
  try {
    return await task(temporaryPath);
  } finally {
    await context.fileSystem.deletePath(temporaryPath);
  }
}

/** Writes `source` to `path` one chunk at a time. */
export async function writeSourceToFile(
  fileSystem: FileSystem,
  source: ByteSource,
  path: string,
): Promise<void> {
  await fileSystem.writeFile(path, new Uint8Array());
  for (const chunk of readChunks(source)) await fileSystem.appendToFile(path, chunk);
}
