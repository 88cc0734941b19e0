import { readRestrictions, type Restrictions } from '@/core/pdf/form/field-locks';
import { type FieldNode, readFieldTree } from '@/core/pdf/form/field-tree';
import { readSignedFields, type SignedField } from '@/core/pdf/form/signature-fields';
import { type PageNode, readPages } from '@/core/pdf/pages/page-tree';
import type { PdfRevision } from '@/core/pdf/reader/pdf-revision';

/** The pages, fields and signatures of one revision. */
export interface DocumentSnapshot {
  revision: PdfRevision;
  pages: PageNode[];
  fields: FieldNode[];
  /** Document timestamps included. */
  signedFields: SignedField[];
  restrictions: Restrictions;
}

export function readSnapshot(revision: PdfRevision): DocumentSnapshot {
  const pages = readPages(revision);
  const fields = readFieldTree(revision, pages);
  const signedFields = readSignedFields(revision, fields);
  return { revision, pages, fields, signedFields, restrictions: readRestrictions(revision, fields) };
}
