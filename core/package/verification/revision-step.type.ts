import type { FieldEdit } from '@/core/package/diff/field-rules';
import type { DocumentSnapshot } from '@/core/package/document-snapshot';
import type { SignedField } from '@/core/pdf/form/signature-fields';

/** What one revision did to the fields of the revision before it. */
export interface RevisionStep {
  earlier: DocumentSnapshot;
  later: DocumentSnapshot;
  fieldEdits: FieldEdit[];
  /** Document timestamps are not listed. */
  addedSignatures: SignedField[];
}
