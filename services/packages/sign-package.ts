import { createDeclineRevision } from '@/core/package/decline-package';
import { PackageError } from '@/core/package/package-error';
import type { FieldProblem, SignerInput } from '@/core/package/package.type';
import { createSignerRevisions } from '@/core/package/sign-package';
import { findFieldProblems } from '@/core/package/signer-input';
import type { SigningKey } from '@/core/pki/signing-key.type';
import { assertEntitled } from '@/services/billing/entitlement';
import type { SignatureMethod } from '@/types/package-content.type';
import type { PackageRecord } from '@/types/package.type';

import { appendRevisions } from './append-revisions';
import { LibraryError } from './library-error';
import { type LoadedPackage, type PackageDependencies, withLockedPackage } from './package-content';
import { getWriterDependencies, withPreparedSource } from './prepared-source';

export interface SigningInput extends Omit<SignerInput, 'signingTime'> {
  packageId: string;
  /** Identifies the version of the file that the signer reviewed. */
  fileHash: string;
}

export interface SigningRequest extends SigningInput {
  method: SignatureMethod;
  /** Null for a guest's card, which is not saved. */
  identityId: string | null;
  key: SigningKey;
}

function withUnmodifiedPackage<Result>(
  context: PackageDependencies,
  packageId: string,
  task: (loadedPackage: LoadedPackage) => Promise<Result>,
): Promise<Result> {
  return withLockedPackage(context, packageId, (loadedPackage) => {
    if (loadedPackage.record.isModified)
      throw new PackageError('documentModified', `Package ${packageId} is modified`);
    return task(loadedPackage);
  });
}

/** Runs `commitTurn`, then deletes what the signer had entered. */
function endSigningTurn(
  context: PackageDependencies,
  packageId: string,
  commitTurn: (loadedPackage: LoadedPackage) => Promise<PackageRecord>,
): Promise<PackageRecord> {
  return withUnmodifiedPackage(context, packageId, async (loadedPackage) => {
    const record = await commitTurn(loadedPackage);
    // The turn is committed, so a failure is not propagated: an earlier signer's draft is never restored.
    await Promise.allSettled([context.stores.signingDrafts.deleteRecord(packageId)]);
    return record;
  });
}

function assertVersionReviewed({ record }: LoadedPackage, { fileHash }: SigningInput): void {
  if (record.fileHash !== fileHash)
    throw new LibraryError('packageUpdated', `fileHash ${fileHash} is not the current ${record.fileHash}`);
}

function createSignerInput(
  { clock }: PackageDependencies,
  { signerId, values, marks }: SigningInput,
): SignerInput {
  return { signerId, values, marks, signingTime: clock.getCurrentTime() };
}

/** Runs every check of `signPackage` that needs no key. It throws what is not a problem of one field. */
export async function findSigningProblems(
  context: PackageDependencies,
  input: SigningInput,
): Promise<FieldProblem[]> {
  assertEntitled(context);
  return withUnmodifiedPackage(context, input.packageId, (loadedPackage) => {
    assertVersionReviewed(loadedPackage, input);
    return withPreparedSource(context, loadedPackage, (source) =>
      findFieldProblems(getWriterDependencies(context), source, createSignerInput(context, input)),
    );
  });
}

export async function signPackage(
  context: PackageDependencies,
  request: SigningRequest,
): Promise<PackageRecord> {
  assertEntitled(context);
  const { packageId, signerId, identityId, method, key } = request;
  return endSigningTurn(context, packageId, (loadedPackage) => {
    assertVersionReviewed(loadedPackage, request);
    return appendRevisions(context, loadedPackage, {
      createRevisions: (source) =>
        createSignerRevisions(
          getWriterDependencies(context),
          source,
          createSignerInput(context, request),
          key,
        ),
      signatureOrigin: { signerId, identityId, method },
    });
  });
}

export function declinePackage(
  context: PackageDependencies,
  { packageId, signerId, reason }: { packageId: string; signerId: string; reason: string },
): Promise<PackageRecord> {
  return endSigningTurn(context, packageId, (loadedPackage) =>
    appendRevisions(context, loadedPackage, {
      createRevisions: (source) =>
        createDeclineRevision(getWriterDependencies(context), source, {
          packageId: loadedPackage.record.manifestId,
          signerId,
          reason,
          declinedAt: context.clock.getCurrentTime().toISOString(),
        }),
    }),
  );
}
