import { z } from 'zod';

import { signatureMethodSchema } from './package-content.type';
import { vectorMarkSchema } from './signature-appearance.type';

/** What a signer has entered and not yet signed. It is loaded when Sign opens. */
export const signingDraftRecordSchema = z.object({
  /** The package's id. */
  id: z.string(),
  signerId: z.string(),
  /** Pairs of field name and value. */
  values: z.array(z.tuple([z.string(), z.string()])),
  /** One entry for each distinct mark, since the same initials can fill a field on every page. */
  marks: z.array(
    z.object({ mark: vectorMarkSchema, method: signatureMethodSchema, fieldNames: z.array(z.string()) }),
  ),
});

export type SigningDraftRecord = z.infer<typeof signingDraftRecordSchema>;
