import { z } from 'zod';

/** A file that another app handed over. The record exists from before it is copied until it is imported. */
export const incomingFileRecordSchema = z.object({
  id: z.string(),
  name: z.string(),
  size: z.number().nullable(),
  receivedAt: z.iso.datetime(),
});

type IncomingFileRecord = z.infer<typeof incomingFileRecordSchema>;

export interface PendingFile extends IncomingFileRecord {
  /** Why the file could not be copied. */
  copyError?: Error;
}
