import { type ByteSource, readChunks, truncateSource } from '@/core/byte-source';
import { decodeLatin1 } from '@/core/pdf/reader/latin1';
import { createParserInput } from '@/core/pdf/reader/pdf-file';
import { findHeaderOffset, readLatestLayout } from '@/core/pdf/reader/revision-layout';
import { readLatin1 } from '@/core/pdf/reader/source-search';

import type { DocumentVerification } from './verification.type';

interface PackageCopy {
  source: ByteSource;
  verification: DocumentVerification;
}

type CopyComparison = 'identical' | 'extends' | 'earlier' | 'diverged' | 'modified';

/** Compares strings, which the engine does natively. A loop over 50 MB of bytes takes seconds without a JIT. */
function isPrefixOf(prefix: ByteSource, source: ByteSource): boolean {
  if (prefix.size > source.size) return false;
  let offset = 0;
  for (const chunk of readChunks(prefix)) {
    if (decodeLatin1(chunk) !== readLatin1(source, offset, chunk.length)) return false;
    offset += chunk.length;
  }
  return true;
}

/** Anyone can append a decline, so the signature of the signer whom it names overrides it. */
function isDeclineOverridden(declinedCopy: PackageCopy, signedCopy: PackageCopy): boolean {
  const signerId = declinedCopy.verification.verifiedPackage?.decline?.signerId;
  const signer = signedCopy.verification.verifiedPackage?.signers.find(({ id }) => id === signerId);
  if (signer?.state !== 'signed') return false;
  const { source } = declinedCopy;
  const { previous } = readLatestLayout({
    ...createParserInput(source),
    headerOffset: findHeaderOffset(source),
  });
  return previous !== null && isPrefixOf(truncateSource(source, previous.endOffset), signedCopy.source);
}

/** Relates an incoming copy of a package to the stored one. */
export function compareCopies(stored: PackageCopy, incoming: PackageCopy): CopyComparison {
  const startsWithStored = isPrefixOf(stored.source, incoming.source);
  if (startsWithStored && stored.source.size === incoming.source.size) return 'identical';
  if (incoming.verification.modifications.length > 0) return 'modified';
  if (startsWithStored || isDeclineOverridden(stored, incoming)) return 'extends';
  if (isPrefixOf(incoming.source, stored.source) || isDeclineOverridden(incoming, stored)) return 'earlier';
  return 'diverged';
}
