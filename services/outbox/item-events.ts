import { createEvent } from '@/services/packages/package-events';
import { deleteEvent, saveEvent, type UpdateDependencies } from '@/services/packages/update-package';
import type { OutboxItem } from '@/types/outbox.type';

type ItemEventKind = 'queued' | 'sent' | 'sendFailed';

/** The id derives from the item, so an attempt that is repeated after a crash adds no second event. */
function getEventId(item: OutboxItem, kind: ItemEventKind): string {
  return `${item.id}/${kind}`;
}

export async function recordItemEvent(
  context: UpdateDependencies,
  item: OutboxItem,
  kind: ItemEventKind,
): Promise<void> {
  const event = {
    ...createEvent(context, { kind, recipients: item.recipients }),
    id: getEventId(item, kind),
  };
  await saveEvent(context, item.packageId, event, kind === 'sent' ? item.fileHash : undefined);
}

/** A package whose only item was cancelled no longer counts as sent. */
export async function deleteQueuedEvent(context: UpdateDependencies, item: OutboxItem): Promise<void> {
  await deleteEvent(context, item.packageId, getEventId(item, 'queued'));
}
