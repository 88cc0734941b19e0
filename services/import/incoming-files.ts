import { assertFileSizeWithinLimit } from '@/core/package/limits';
import { StorageError } from '@/core/storage-error';
import type { AppContext } from '@/services/app-context';
import { convertFileNameToTitle, importDocument } from '@/services/packages/import-document';
import type { ExternalFile } from '@/types/file-system.type';
import type { ImportItem, ImportResult } from '@/types/import.type';
import type { PendingFile } from '@/types/incoming-file.type';

import { type ImportDependencies, runImportJobs } from './import-queue';

type DeviceDependencies = Pick<AppContext, 'clock' | 'deviceStores' | 'fileSystem' | 'generateId'>;

function getIncomingPaths(fileId: string) {
  const directory = `device/incoming-files/${fileId}`;
  return { directory, partialPath: `${directory}/partial`, completePath: `${directory}/complete` };
}

/** The record is written first, so no copy is ever orphaned. The rename keeps a truncated copy from being imported. */
async function copyIncomingFile(
  { clock, deviceStores, fileSystem, generateId }: DeviceDependencies,
  { uri, name, size }: ExternalFile,
): Promise<PendingFile> {
  const record = { id: generateId(), name, size, receivedAt: clock.getCurrentTime().toISOString() };
  const { partialPath, completePath } = getIncomingPaths(record.id);
  try {
    await deviceStores.incomingFiles.saveRecord(record);
    assertFileSizeWithinLimit(size ?? 0);
    await fileSystem.copyExternalFile(uri, partialPath);
    await fileSystem.moveFile(partialPath, completePath);
    return record;
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    return { ...record, copyError: error };
  }
}

/** Copies `files` at once, because their URIs expire with the app. They are pending until an account is open. */
export async function storeIncomingFiles(
  context: DeviceDependencies,
  files: readonly ExternalFile[],
): Promise<void> {
  const copiedFiles: PendingFile[] = [];
  for (const file of files) copiedFiles.push(await copyIncomingFile(context, file));
  context.deviceStores.pendingFiles.setState((state) => ({ files: [...state.files, ...copiedFiles] }));
}

async function importPendingFile(
  context: DeviceDependencies & ImportDependencies,
  { id, name, size, copyError }: PendingFile,
): Promise<ImportResult> {
  const { deviceStores, fileSystem } = context;
  const { directory, completePath } = getIncomingPaths(id);
  try {
    if (copyError) throw copyError;
    assertFileSizeWithinLimit(size ?? 0);
    if (!fileSystem.hasFile(completePath)) {
      throw new StorageError('fileUnreadable', `An earlier run left no file at ${completePath}`);
    }
    // Moving the copy means that a file that crashes the app is not tried again at every start.
    return await importDocument(context, convertFileNameToTitle(name), (path) =>
      fileSystem.moveFile(completePath, path),
    );
  } finally {
    await fileSystem.deletePath(directory);
    await deviceStores.incomingFiles.deleteRecord(id);
  }
}

/** Imports every pending file into this account. Each is taken by exactly one call. */
export function importPendingFiles(context: DeviceDependencies & ImportDependencies): Promise<ImportItem[]> {
  const { pendingFiles } = context.deviceStores;
  const jobs = pendingFiles
    .getState()
    .files.map((file) => ({ fileName: file.name, runImport: () => importPendingFile(context, file) }));
  pendingFiles.setState({ files: [] });
  return runImportJobs(context, 'otherApp', jobs);
}
