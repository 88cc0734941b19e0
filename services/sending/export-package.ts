import { createFlattenedCopy } from '@/core/package/flatten-package';
import { PDF_MIME_TYPE } from '@/constants/mime-types';
import type { AccountContext } from '@/services/account-context';
import { findSignersWithoutSignatureField } from '@/services/packages/draft-layout';
import { finalizeLayout } from '@/services/packages/finalize-layout';
import { type PackageDependencies, withLockedPackage } from '@/services/packages/package-content';
import { withPackageFile } from '@/services/packages/package-file';
import { getWriterDependencies } from '@/services/packages/prepared-source';
import { recordEvent } from '@/services/packages/update-package';

import { createOutgoingCopy, createOutgoingPath } from './outgoing-file';

type ExportDependencies = PackageDependencies & Pick<AccountContext, 'shareSheet'>;

/** `signed` and `original` are the stored file, of a prepared package and of a draft. */
export type ExportFormat = 'signed' | 'flattened' | 'original' | 'prepared';

export function listExportFormats(
  context: PackageDependencies,
  packageId: string,
): Promise<[ExportFormat, ...ExportFormat[]]> {
  return withLockedPackage(context, packageId, ({ record, content }) => {
    if (record.isModified) return ['signed'];
    if (record.isPrepared) return record.status === 'completed' ? ['signed', 'flattened'] : ['signed'];
    const isReadyToSign = findSignersWithoutSignatureField(record.signers, content.fields).length === 0;
    return isReadyToSign ? ['prepared', 'original'] : ['original'];
  });
}

async function shareFile(context: ExportDependencies, packageId: string, uri: string): Promise<void> {
  await context.shareSheet.shareFile(uri, PDF_MIME_TYPE);
  await recordEvent(context, packageId, { kind: 'exported' });
}

export async function exportStoredFile(context: ExportDependencies, packageId: string): Promise<void> {
  const { uri } = await createOutgoingCopy(context, packageId);
  await shareFile(context, packageId, uri);
}

/** Makes a draft's layout final, so that its signers can open it from a storage service. */
export async function exportPreparedFile(context: ExportDependencies, packageId: string): Promise<void> {
  await finalizeLayout(context, packageId);
  await exportStoredFile(context, packageId);
}

/** `nameSuffix` follows the title in the file name. */
export async function exportFlattenedCopy(
  context: ExportDependencies,
  packageId: string,
  nameSuffix: string,
): Promise<void> {
  const uri = await withLockedPackage(context, packageId, async ({ record }) => {
    const path = createOutgoingPath(context, record, nameSuffix);
    const bytes = await withPackageFile(context, record, (source) =>
      createFlattenedCopy(getWriterDependencies(context), source),
    );
    await context.fileSystem.writeFile(path, bytes);
    return context.fileSystem.getUri(path);
  });
  await shareFile(context, packageId, uri);
}
