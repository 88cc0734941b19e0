import { type ByteSource, truncateSource } from '@/core/byte-source';
import { isSameEmail } from '@/core/email-address';
import { PackageError } from '@/core/package/package-error';
import { writeSourceToFile } from '@/services/files/account-files';
import { ImportError } from '@/services/import/import-error';
import { inspectFile } from '@/services/packages/inspect-file';
import {
  type LoadedPackage,
  type PackageDependencies,
  withLockedPackage,
} from '@/services/packages/package-content';
import { withPackageFile } from '@/services/packages/package-file';
import type { PackageRecord } from '@/types/package.type';
import type { TemplateRecord } from '@/types/template.type';

import { getTemplateFilePath } from './template-storage';

/** Blank forms often show a zero amount in their totals. */
const BLANK_VALUE_PATTERN = /^[\s0.,$]*$/;

export interface TemplateRequest {
  title: string;
  /** One for each signer, in signing order. */
  roleNames: string[];
}

export function canSaveTemplate({ record, content }: LoadedPackage): boolean {
  return !record.isModified && content.fields.some(({ signerId }) => signerId !== null);
}

/** What `original` already holds cannot be removed from it, and would reach every later recipient. */
async function assertOriginalIsReusable(
  context: PackageDependencies,
  { ownerEmail, ownerName }: PackageRecord,
  original: ByteSource,
): Promise<void> {
  const { info, verification } = await inspectFile(context, original);
  if (verification.signatures.length > 0) {
    throw new ImportError(
      'templateSourceSigned',
      `original has ${verification.signatures.length} signatures`,
    );
  }
  const hasValues = info.formFields.some(
    ({ kind, isLocked, value }) => kind === 'text' && !isLocked && !BLANK_VALUE_PATTERN.test(value),
  );
  if (hasValues && !isSameEmail(ownerEmail, context.getUser().email)) {
    throw new ImportError('templateSourceFilled', 'original has text values, and another user imported it', {
      details: { ownerName },
    });
  }
}

function createTemplateRecord(
  { generateId, getUser }: PackageDependencies,
  { record, content }: LoadedPackage,
  { title, roleNames }: TemplateRequest,
): TemplateRecord {
  const [firstPage] = content.pages;
  if (record.isModified || !firstPage)
    throw new PackageError('documentModified', `Package ${record.id} is modified`);

  const roles = record.signers.map(({ id, email }, signerIndex) => {
    const name = roleNames[signerIndex];
    if (name === undefined) throw new RangeError(`roleNames has no entry at index ${signerIndex}`);
    return { id, name, isUser: isSameEmail(email, getUser().email) };
  });
  const fields = content.fields.map((field) => ({ ...field, value: '', isValueEdited: false }));
  return { id: generateId(), title, pageCount: record.pageCount, firstPage, roles, fields };
}

/** Stores the package's document as it was imported, with its layout. Nothing that was added since is copied. */
export function saveTemplate(
  context: PackageDependencies,
  packageId: string,
  request: TemplateRequest,
): Promise<TemplateRecord> {
  const { fileSystem, stores } = context;
  return withLockedPackage(context, packageId, (loadedPackage) =>
    withPackageFile(context, loadedPackage.record, async (source) => {
      const template = createTemplateRecord(context, loadedPackage, request);
      const original = truncateSource(source, loadedPackage.record.originalByteCount);
      await assertOriginalIsReusable(context, loadedPackage.record, original);

      const path = getTemplateFilePath(context, template.id);
      try {
        await writeSourceToFile(fileSystem, original, path);
        await stores.templates.saveRecord(template);
      } catch (error) {
        await fileSystem.deletePath(path);
        throw error;
      }
      return template;
    }),
  );
}
