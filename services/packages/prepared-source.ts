import type { ByteSource } from '@/core/byte-source';
import { isSameEmail } from '@/core/email-address';
import { MAX_FILE_SIZE_BYTES } from '@/core/package/limits';
import type { LayoutField, PrepareRequest, WriterDependencies } from '@/core/package/package.type';
import { appendPrepareRevision } from '@/core/package/prepare-package';
import type { AccountContext } from '@/services/account-context';
import type { FieldRecord } from '@/types/package-content.type';

import { findSignersWithoutSignatureField } from './draft-layout';
import { LibraryError } from './library-error';
import type { LoadedPackage, PackageDependencies } from './package-content';
import { withPackageFile } from './package-file';

/** Upper estimates: a signature with its certificates, handwriting and font subset, and a field's appearance. */
const RESERVED_BYTES_PER_SIGNER = 128 * 1024;
const RESERVED_BYTES_PER_FIELD = 2 * 1024;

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

/** A package that exceeds the limit cannot be received. That does not matter when only its owner signs. */
function assertSignaturesFit(preparedSize: number, { owner, signers, fields }: PrepareRequest): void {
  if (signers.every(({ email }) => isSameEmail(email, owner.email))) return;
  const reservedSize = signers.length * RESERVED_BYTES_PER_SIGNER + fields.length * RESERVED_BYTES_PER_FIELD;
  if (preparedSize + reservedSize > MAX_FILE_SIZE_BYTES) {
    throw new LibraryError(
      'signatureSpaceExceeded',
      `preparedSize ${preparedSize} plus reservedSize ${reservedSize} exceeds ${MAX_FILE_SIZE_BYTES} bytes`,
    );
  }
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
    const preparedSource = await appendPrepareRevision(getWriterDependencies(context), source, request);
    assertSignaturesFit(preparedSource.size, request);
    return task(preparedSource);
  });
}
