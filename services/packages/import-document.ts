import { checkImport } from '@/core/package/check-import';
import { assertFileSizeWithinLimit } from '@/core/package/limits';
import { withOpenFile, withTemporaryPath } from '@/services/files/account-files';
import type { ExternalFile } from '@/types/file-system.type';
import type { ImportResult } from '@/types/import.type';

import { createDraft } from './create-draft';
import { inspectFile } from './inspect-file';
import type { PackageDependencies } from './package-content';
import { receivePackage } from './receive-package';

/** Turns `Leave_request.PDF` into `Leave request`. */
export function convertFileNameToTitle(fileName: string): string {
  const title = fileName
    .replace(/\.pdf$/i, '')
    .replace(/[_\s]+/g, ' ')
    .trim();
  return title.normalize() || 'PDF';
}

/** Imports the file that `writeFile` creates: as a received package when it has a manifest, else as a draft. */
export function importDocument(
  context: PackageDependencies,
  title: string,
  writeFile: (path: string) => Promise<void>,
): Promise<ImportResult> {
  const { crypto, fileSystem } = context;
  return withTemporaryPath(context, async (temporaryPath) => {
    await writeFile(temporaryPath);
    const { repairedBytes } = await withOpenFile(fileSystem, temporaryPath, (source) =>
      checkImport(crypto, source),
    );
    if (repairedBytes) await fileSystem.writeFile(temporaryPath, repairedBytes);

    const inspection = await withOpenFile(fileSystem, temporaryPath, (source) =>
      inspectFile(context, source),
    );
    const { verifiedPackage } = inspection.verification;
    if (verifiedPackage) return receivePackage(context, { temporaryPath, inspection, verifiedPackage });
    const draft = await createDraft(context, { temporaryPath, inspection }, title);
    return { packageId: draft.id, outcome: 'draftCreated' };
  });
}

export async function importFile(context: PackageDependencies, file: ExternalFile): Promise<ImportResult> {
  if (file.size !== null) assertFileSizeWithinLimit(file.size);
  return importDocument(context, convertFileNameToTitle(file.name), (path) =>
    context.fileSystem.copyExternalFile(file.uri, path),
  );
}

export function importBytes(
  context: PackageDependencies,
  { bytes, title }: { bytes: Uint8Array; title: string },
): Promise<ImportResult> {
  return importDocument(context, title, (path) => context.fileSystem.writeFile(path, bytes));
}
