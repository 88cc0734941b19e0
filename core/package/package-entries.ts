import type { z } from 'zod';

import type { PdfRevision } from '@/core/pdf/reader/pdf-revision';

import { type Decline, declineSchema, type Manifest, manifestSchema } from './manifest.schema';

/** Keys of the trailer's `/Info` dictionary. Each holds JSON in a text string. */
export const MANIFEST_KEY = 'CachetSignManifest';
export const DECLINE_KEY = 'CachetSignDecline';

export function readInfoText(revision: PdfRevision, key: string): string | undefined {
  return revision.getText(revision.getDictionary(revision.trailer, 'Info'), key);
}

function parseJson<Value>(text: string | undefined, schema: z.ZodType<Value>): Value | null {
  if (text === undefined) return null;
  try {
    return schema.safeParse(JSON.parse(text)).data ?? null;
  } catch (error) {
    // JSON.parse throws RangeError when the nesting overflows the stack.
    if (error instanceof SyntaxError || error instanceof RangeError) return null;
    throw error;
  }
}

/** Returns null when the manifest is absent or invalid. */
export function readManifest(revision: PdfRevision): Manifest | null {
  return parseJson(readInfoText(revision, MANIFEST_KEY), manifestSchema);
}

/** Returns null when the decline is absent or invalid. It may name any package and signer. */
export function readDecline(revision: PdfRevision): Decline | null {
  return parseJson(readInfoText(revision, DECLINE_KEY), declineSchema);
}
