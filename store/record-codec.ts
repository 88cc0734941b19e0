import { z } from 'zod';

const RECORD_FORMAT_VERSION = 1;

/** Appended to the key of an unreadable record to name its backup. */
export const BACKUP_KEY_SUFFIX = '.unreadable';

type DecodeResult<Value> = { isReadable: true; value: Value } | { isReadable: false; error: unknown };

export interface RecordCodec<Value> {
  /** Throws when `value` does not match the schema, since such a record could not be read back. */
  encodeRecord(value: Value): string;
  decodeRecord(text: string): DecodeResult<Value>;
}

export function createRecordCodec<Value>(schema: z.ZodType<Value>): RecordCodec<Value> {
  const envelopeSchema = z.object({ formatVersion: z.literal(RECORD_FORMAT_VERSION), value: schema });
  return {
    encodeRecord: (value) =>
      JSON.stringify(envelopeSchema.parse({ formatVersion: RECORD_FORMAT_VERSION, value })),
    decodeRecord(text) {
      try {
        return { isReadable: true, value: envelopeSchema.parse(JSON.parse(text)).value };
      } catch (error) {
        return { isReadable: false, error };
      }
    },
  };
}
