import { stringToUint8Array } from 'uint8array-extras';

import type { AccountContext } from '@/services/account-context';
import { getAccountDirectory } from '@/services/files/account-files';
import { type PackageDependencies, withLockedPackage } from '@/services/packages/package-content';
import type { PackageRecord } from '@/types/package.type';

/** File systems allow 255 bytes. The rest is for a suffix, the extension and a receiving app's counter. */
const MAX_STEM_BYTES = 200;
const DEFAULT_STEM = 'Document';

/** Whitespace, what Windows forbids, control characters, and the bidirectional controls that disguise a name. */
const SEPARATOR_PATTERN = /[\s\\/:*?"<>|\p{Cc}\p{Bidi_Control}]+/gu;

export function createPdfFileName(title: string, suffix = ''): string {
  const stem = title
    .replace(SEPARATOR_PATTERN, ' ')
    .trim()
    .replace(/\.pdf$/i, '')
    .replace(/^[. ]+/, '');
  const codePoints = Array.from(stem).slice(0, MAX_STEM_BYTES);
  while (stringToUint8Array(codePoints.join('')).length > MAX_STEM_BYTES) codePoints.pop();
  return `${codePoints.join('').trim() || DEFAULT_STEM}${suffix}.pdf`;
}

/**
 * Holds the copies that other apps were given. Android reads one after the share sheet or composer has
 * returned, so it stays until the next start, or until its package is deleted.
 */
export function getOutgoingDirectory(context: Pick<AccountContext, 'getUser'>, packageId: string): string {
  return `${getAccountDirectory(context, 'temporary')}/outgoing/${packageId}`;
}

export function createOutgoingPath(
  context: Pick<AccountContext, 'generateId' | 'getUser'>,
  record: PackageRecord,
  nameSuffix?: string,
): string {
  const fileName = createPdfFileName(record.title, nameSuffix);
  return `${getOutgoingDirectory(context, record.id)}/${context.generateId()}/${fileName}`;
}

/** Copies the package's current file under its title, because other apps name a file after its URI. */
export function createOutgoingCopy(
  context: PackageDependencies,
  packageId: string,
): Promise<{ uri: string; fileHash: string }> {
  return withLockedPackage(context, packageId, async ({ record }) => {
    const path = createOutgoingPath(context, record);
    await context.fileSystem.copyFile(record.pdfPath, path);
    return { uri: context.fileSystem.getUri(path), fileHash: record.fileHash };
  });
}
