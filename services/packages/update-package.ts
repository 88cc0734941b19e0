import type { AccountContext } from '@/services/account-context';
import type { PackageEvent, PackageEventPayload } from '@/types/package-event.type';
import type { PackageRecord } from '@/types/package.type';

import { createEvent } from './package-events';
import { deriveStatus } from './package-status';

export type UpdateDependencies = Pick<
  AccountContext,
  'clock' | 'generateId' | 'getUser' | 'packageMutex' | 'stores'
>;

type LocalChanges = Partial<Pick<PackageRecord, 'copyKind' | 'events' | 'sharedFileHash' | 'title'>>;

function updatePackage(
  context: UpdateDependencies,
  packageId: string,
  getChanges: (record: PackageRecord) => LocalChanges,
): Promise<PackageRecord> {
  return context.packageMutex.runExclusive(packageId, () =>
    context.stores.packages.updateRecord(packageId, (record) => {
      const changedRecord = { ...record, ...getChanges(record) };
      const updatedAt = context.clock.getCurrentTime().toISOString();
      return { ...changedRecord, status: deriveStatus(changedRecord), updatedAt };
    }),
  );
}

/** Once the package is prepared its manifest is final, so the new title is shown on this device only. */
export function renamePackage(
  context: UpdateDependencies,
  packageId: string,
  title: string,
): Promise<PackageRecord> {
  return updatePackage(context, packageId, () => ({ title }));
}

/** Adds an event to the history. `sharedFileHash` names the version of the file that left the device with it. */
export function recordEvent(
  context: UpdateDependencies,
  packageId: string,
  payload: PackageEventPayload,
  sharedFileHash?: string,
): Promise<PackageRecord> {
  return saveEvent(context, packageId, createEvent(context, payload), sharedFileHash);
}

/** Like `recordEvent`, for an event whose id the caller chose. It replaces an earlier event with that id. */
export function saveEvent(
  context: UpdateDependencies,
  packageId: string,
  event: PackageEvent,
  sharedFileHash?: string,
): Promise<PackageRecord> {
  return updatePackage(context, packageId, (record) => ({
    events: [...record.events.filter(({ id }) => id !== event.id), event],
    sharedFileHash: sharedFileHash === record.fileHash ? sharedFileHash : record.sharedFileHash,
  }));
}

export function deleteEvent(
  context: UpdateDependencies,
  packageId: string,
  eventId: string,
): Promise<PackageRecord> {
  return updatePackage(context, packageId, ({ events }) => ({
    events: events.filter(({ id }) => id !== eventId),
  }));
}

/** Makes a diverged copy the one that later files update. The previous one is kept as a marked copy. */
export async function promoteCopy(context: UpdateDependencies, packageId: string): Promise<void> {
  const { manifestId } = context.stores.packages.getRecord(packageId);
  const primaryCopies = context.stores.packages
    .listRecords()
    .filter(
      (record) => record.manifestId === manifestId && record.copyKind === null && record.id !== packageId,
    );
  await updatePackage(context, packageId, () => ({ copyKind: null }));
  for (const { id, isModified } of primaryCopies) {
    await updatePackage(context, id, () => ({ copyKind: isModified ? 'modified' : 'diverged' }));
  }
}
