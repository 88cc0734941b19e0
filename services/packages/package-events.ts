import type { VerifiedPackage } from '@/core/package/verification.type';
import type { AccountContext } from '@/services/account-context';
import type { PackageEvent, PackageEventPayload } from '@/types/package-event.type';

/** Events of these kinds are read from the file. All others happened on this device. */
const FILE_EVENT_KINDS = new Set<PackageEvent['kind']>(['prepared', 'signed', 'declined']);

/** Creates an event that the user causes now. */
export function createEvent(
  context: Pick<AccountContext, 'clock' | 'generateId' | 'getUser'>,
  payload: PackageEventPayload,
): PackageEvent {
  const { displayName, email } = context.getUser();
  return {
    ...payload,
    id: context.generateId(),
    actorName: displayName,
    actorEmail: email,
    at: context.clock.getCurrentTime().toISOString(),
  };
}

function listFileEvents({ manifest, signers, decline }: VerifiedPackage): PackageEvent[] {
  const { owner, preparedAt } = manifest;
  const events: PackageEvent[] = [
    { id: 'prepared', kind: 'prepared', actorName: owner.name, actorEmail: owner.email, at: preparedAt },
  ];
  for (const { id, name, email, state, signedAt } of signers) {
    if (state === 'pending') continue;
    const time = state === 'signed' ? signedAt?.toISOString() : decline?.declinedAt;
    events.push({
      id,
      kind: state,
      signerId: id,
      actorName: name,
      actorEmail: email,
      at: time ?? preparedAt,
    });
  }
  return events;
}

/** PDF and CMS times have no fractions of a second. */
function getEpochSeconds(event: PackageEvent): number {
  return Math.floor(Date.parse(event.at) / 1000);
}

/** Replaces the events that came from an earlier version of the file, and keeps the local ones. */
export function mergeFileEvents(
  events: readonly PackageEvent[],
  verifiedPackage: VerifiedPackage,
): PackageEvent[] {
  const localEvents = events.filter(({ kind }) => !FILE_EVENT_KINDS.has(kind));
  return [...localEvents, ...listFileEvents(verifiedPackage)].sort(
    (first, second) => getEpochSeconds(first) - getEpochSeconds(second),
  );
}
