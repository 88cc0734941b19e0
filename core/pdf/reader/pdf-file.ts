import { PDFContext } from 'pdf-lib';

import type { ByteSource } from '@/core/byte-source';
import type { CryptoProvider } from '@/core/crypto-provider.type';
import { createSecurityHandler, type SecurityHandler } from '@/core/pdf/encryption/security-handler';

import type { ParserInput } from './indirect-object';
import { attachRevisions } from './lazy-context';
import { ObjectStore } from './object-store';
import { PdfRevision } from './pdf-revision';
import { WorkBudget } from './read-limits';
import { findHeaderOffset, readLatestLayout } from './revision-layout';

export interface PdfFile {
  source: ByteSource;
  /** The offset of `%PDF-`, to which cross-reference offsets are relative. */
  headerOffset: number;
  /** Oldest first. */
  revisions: PdfRevision[];
  latestRevision: PdfRevision;
  /** Null when the file is not encrypted. */
  security: SecurityHandler | null;
  /** Looks up objects in the latest revision, and holds the objects that a writer adds. */
  context: PDFContext;
}

export function createParserInput(source: ByteSource): ParserInput {
  return { source, context: PDFContext.create(), budget: new WorkBudget() };
}

/**
 * Reads the cross-reference chain. Objects are parsed and decrypted when they are first resolved, so any
 * later access can throw `malformedPdf` too.
 */
export function openPdf(crypto: CryptoProvider, source: ByteSource): PdfFile {
  const headerOffset = findHeaderOffset(source);
  const input = createParserInput(source);
  const latestLayout = readLatestLayout({ ...input, headerOffset });

  const undecryptedRevision = new PdfRevision(new ObjectStore(input, null), latestLayout);
  const security = createSecurityHandler(crypto, undecryptedRevision, undecryptedRevision.trailer);

  const store = new ObjectStore(input, security);
  const latestRevision = new PdfRevision(store, latestLayout);
  const revisions = [latestRevision];
  for (let layout = latestLayout.previous; layout; layout = layout.previous) {
    revisions.unshift(new PdfRevision(store, layout));
  }
  attachRevisions(input.context, revisions);
  return { source, headerOffset, revisions, latestRevision, security, context: input.context };
}
