import { z } from 'zod';

const baseEventSchema = z.object({
  id: z.string(),
  actorName: z.string(),
  actorEmail: z.string(),
  at: z.iso.datetime(),
});

export const packageEventSchema = z.discriminatedUnion('kind', [
  baseEventSchema.extend({
    kind: z.literal(['imported', 'prepared', 'received', 'receivedModified', 'exported']),
  }),
  baseEventSchema.extend({ kind: z.literal(['signed', 'declined']), signerId: z.string() }),
  baseEventSchema.extend({
    kind: z.literal(['queued', 'sent', 'openedInMailApp', 'sendFailed']),
    recipients: z.array(z.string()),
  }),
]);

export type PackageEvent = z.infer<typeof packageEventSchema>;

type WithoutBaseFields<Event> = Event extends unknown
  ? Omit<Event, keyof z.infer<typeof baseEventSchema>>
  : never;

/** An event without its id, actor and time. */
export type PackageEventPayload = WithoutBaseFields<PackageEvent>;
