import type { ByteSource } from '@/core/byte-source';
import type { LayoutField, PrepareRequest, WriterDependencies } from '@/core/package/package.type';
import { appendPrepareRevision } from '@/core/package/prepare-package';
import type { AccountContext } from '@/services/account-context';
import type { FieldRecord } from '@/types/package-content.type';

import { findSignersWithoutSignatureField } from './draft-layout';
import { LibraryError } from './library-error';
import type { LoadedPackage, PackageDependencies } from './package-content';
import { withPackageFile } from './package-file';

export function getWriterDependencies(
  context: Pick<AccountContext, 'crypto' | 'readFont'>,
): WriterDependencies {
  return { crypto: context.crypto, loadUnicodeFont: () => context.readFont('sourceSans') };
}

function convertToLayoutField(field: FieldRecord): LayoutField {
  const { name, type, label, required, signerId, dateFormat, value } = field;
  const placement = field.isNew ? (field.widgets[0] ?? null) : null;
  return { name, type, label, required, signerId, dateFormat, value, placement };
}

function createPrepareRequest({ record, content }: LoadedPackage, preparedAt: Date): PrepareRequest {
  const incompleteSigners = findSignersWithoutSignatureField(record.signers, content.fields);
  if (incompleteSigners.length > 0) {
    throw new LibraryError(
      'signerWithoutSignatureField',
      `${incompleteSigners.length} signers lack a signature field`,
      {
        details: { signerNames: incompleteSigners.map(({ name }) => name).join(', ') },
      },
    );
  }
  return {
    packageId: record.manifestId,
    title: record.title,
    owner: { name: record.ownerName, email: record.ownerEmail },
    originalHash: record.originalHash,
    preparedAt,
    signers: record.signers.map(({ id, name, email, order }) => ({ id, name, email, order })),
    fields: content.fields.map(convertToLayoutField),
  };
}

/** Runs `task` on the package's file. For a draft, its prepare revision is appended in memory only. */
export function withPreparedSource<Result>(
  context: PackageDependencies,
  loadedPackage: LoadedPackage,
  task: (preparedSource: ByteSource) => Result | Promise<Result>,
): Promise<Result> {
  return withPackageFile(context, loadedPackage.record, async (source) => {
    if (loadedPackage.record.isPrepared) return task(source);
    const request = createPrepareRequest(loadedPackage, context.clock.getCurrentTime());
    return task(await appendPrepareRevision(getWriterDependencies(context), source, request));
  });
}
