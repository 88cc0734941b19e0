import type { ByteSource } from '@/core/byte-source';
import { readFieldTree } from '@/core/pdf/form/field-tree';
import { readPages } from '@/core/pdf/pages/page-tree';
import { openPdf } from '@/core/pdf/reader/pdf-file';
import { serializeRevision } from '@/core/pdf/writer/revision-writer';

import { type Decline, declineSchema } from './manifest.schema';
import { DECLINE_KEY } from './package-entries';
import type { WriterDependencies } from './package.type';
import { readManifestForSigner } from './signer-turn';
import { writePackageEntry } from './write-package-entry';

/** Returns an unsigned revision that records the next signer's refusal. */
export function createDeclineRevision(
  { crypto }: Pick<WriterDependencies, 'crypto'>,
  source: ByteSource,
  decline: Decline,
): Uint8Array {
  const file = openPdf(crypto, source);
  const revision = file.latestRevision;
  const { packageId } = readManifestForSigner(
    revision,
    readFieldTree(revision, readPages(revision)),
    decline.signerId,
  );
  if (decline.packageId !== packageId) {
    throw new RangeError(`decline.packageId is ${decline.packageId}, but the package is ${packageId}`);
  }
  writePackageEntry(file, DECLINE_KEY, declineSchema.parse(decline));
  return serializeRevision(crypto, file).bytes;
}
