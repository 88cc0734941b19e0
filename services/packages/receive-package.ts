import { compareCopies } from '@/core/package/compare-copies';
import type { VerifiedPackage } from '@/core/package/verification.type';
import { withOpenFile } from '@/services/files/account-files';
import type { ReceiveOutcome } from '@/types/import.type';
import type { PackageRecord } from '@/types/package.type';

import { commitVersion, type StagedFile } from './commit-version';
import { indexContent } from './index-content';
import { createInitialMetadata, type PackageMetadata } from './index-record';
import { verifySource } from './inspect-file';
import { type LoadedPackage, type PackageDependencies, withLockedPackage } from './package-content';
import { createEvent } from './package-events';
import { withPackageFile } from './package-file';

interface ReceiveResult {
  packageId: string;
  outcome: ReceiveOutcome;
}

interface IncomingPackage extends StagedFile {
  verifiedPackage: VerifiedPackage;
}

async function storeNewPackage(
  context: PackageDependencies,
  incoming: IncomingPackage,
  copyKind: PackageRecord['copyKind'],
): Promise<ReceiveResult> {
  const { inspection, verifiedPackage } = incoming;
  const { manifest } = verifiedPackage;
  const metadata: PackageMetadata = {
    ...createInitialMetadata(context),
    manifestId: manifest.packageId,
    title: manifest.title,
    origin: 'received',
    ownerName: manifest.owner.name,
    ownerEmail: manifest.owner.email,
    originalHash: manifest.originalHash,
    originalByteCount: verifiedPackage.originalByteCount,
    isPrepared: true,
    copyKind,
    sharedFileHash: inspection.fileHash,
    signers: [],
    events: [createEvent(context, { kind: inspection.isModified ? 'receivedModified' : 'received' })],
  };
  await commitVersion(context, incoming, metadata, indexContent(metadata, inspection));
  return { packageId: metadata.id, outcome: inspection.isModified ? 'modified' : (copyKind ?? 'received') };
}

async function updateStoredPackage(
  context: PackageDependencies,
  incoming: IncomingPackage,
  { record, content }: LoadedPackage,
): Promise<ReceiveResult> {
  const metadata: PackageMetadata = {
    ...record,
    sharedFileHash: incoming.inspection.fileHash,
    events: [...record.events, createEvent(context, { kind: 'received' })],
  };
  await commitVersion(context, incoming, metadata, indexContent(metadata, incoming.inspection, content));
  return { packageId: record.id, outcome: 'updated' };
}

function compareWithStoredPackage(
  context: PackageDependencies,
  incoming: IncomingPackage,
  record: PackageRecord,
) {
  return withPackageFile(context, record, async (storedSource) => {
    const storedCopy = { source: storedSource, verification: await verifySource(context, storedSource) };
    return withOpenFile(context.fileSystem, incoming.temporaryPath, (source) =>
      compareCopies(storedCopy, { source, verification: incoming.inspection.verification }),
    );
  });
}

function mergeWithStoredPackage(
  context: PackageDependencies,
  incoming: IncomingPackage,
  packageId: string,
): Promise<ReceiveResult> {
  return withLockedPackage(context, packageId, async (storedPackage) => {
    const comparison = await compareWithStoredPackage(context, incoming, storedPackage.record);
    switch (comparison) {
      case 'identical':
      case 'earlier':
        return { packageId, outcome: comparison };
      case 'extends':
        return updateStoredPackage(context, incoming, storedPackage);
      case 'diverged':
      case 'modified':
        return storeNewPackage(context, incoming, comparison);
    }
  });
}

/** Matches an incoming package with its stored copies. It never replaces a file that it does not extend. */
export function receivePackage(
  context: PackageDependencies,
  incoming: IncomingPackage,
): Promise<ReceiveResult> {
  const manifestId = incoming.verifiedPackage.manifest.packageId;
  return context.packageMutex.runExclusive(`manifest/${manifestId}`, async () => {
    const copies = context.stores.packages
      .listRecords()
      .filter((record) => record.manifestId === manifestId && context.fileSystem.hasFile(record.pdfPath));

    const identicalCopy = copies.find(({ fileHash }) => fileHash === incoming.inspection.fileHash);
    if (identicalCopy) return { packageId: identicalCopy.id, outcome: 'identical' };

    const primaryCopy = copies.find(({ copyKind, isModified }) => copyKind === null && !isModified);
    return primaryCopy
      ? mergeWithStoredPackage(context, incoming, primaryCopy.id)
      : storeNewPackage(context, incoming, null);
  });
}
