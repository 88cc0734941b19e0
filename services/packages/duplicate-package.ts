import { type ByteSource, truncateSource } from '@/core/byte-source';
import { withTemporaryPath, writeSourceToFile } from '@/services/files/account-files';
import type { FieldRecord } from '@/types/package-content.type';
import type { PackageRecord } from '@/types/package.type';

import { createDraft, type LayoutFactory } from './create-draft';
import { createSignerRecord } from './draft-layout';
import { inspectFile } from './inspect-file';
import { type PackageDependencies, withLockedPackage } from './package-content';
import { withPackageFile } from './package-file';

/** Stores a copy of `source` as a new draft, even when it holds the manifest of a completed package. */
export function createDraftFromSource(
  context: PackageDependencies,
  source: ByteSource,
  title: string,
  createLayout?: LayoutFactory,
): Promise<PackageRecord> {
  return withTemporaryPath(context, async (temporaryPath) => {
    await writeSourceToFile(context.fileSystem, source, temporaryPath);
    return createDraft(
      context,
      { temporaryPath, inspection: await inspectFile(context, source) },
      title,
      createLayout,
    );
  });
}

/** Returns a prepared package's fields as they were in its draft, without the values entered since. */
export function restoreDraftFields(
  preparedFields: readonly FieldRecord[],
  formFields: readonly FieldRecord[],
): FieldRecord[] {
  const formFieldsByName = new Map(formFields.map((field) => [field.name, field]));
  return preparedFields.map((field) => {
    const formField = formFieldsByName.get(field.name);
    if (!formField) return { ...field, isNew: true, isLocked: false, lockedFieldNames: [], value: '' };
    if (formField.isLocked) return formField;
    const { signerId, type, label, required, dateFormat } = field;
    return { ...formField, signerId, type, label, required, dateFormat };
  });
}

/** Creates a draft from the package's original document, with the same signers and fields. */
export function duplicatePackage(
  context: PackageDependencies,
  packageId: string,
  title: string,
): Promise<PackageRecord> {
  return withLockedPackage(context, packageId, ({ record, content }) =>
    withPackageFile(context, record, (source) =>
      createDraftFromSource(
        context,
        truncateSource(source, record.originalByteCount),
        title,
        (formFields) => ({
          signers: record.signers.map((signer) => createSignerRecord(signer.id, signer, signer.order)),
          fields: record.isPrepared ? restoreDraftFields(content.fields, formFields) : content.fields,
        }),
      ),
    ),
  );
}

/** Creates a draft on top of a completed package, whose signatures it keeps. */
export function requestMoreSignatures(
  context: PackageDependencies,
  packageId: string,
): Promise<PackageRecord> {
  return withLockedPackage(context, packageId, ({ record }) =>
    withPackageFile(context, record, (source) => createDraftFromSource(context, source, record.title)),
  );
}
