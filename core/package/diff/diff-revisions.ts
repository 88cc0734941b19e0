import type { DocumentSnapshot } from '@/core/package/document-snapshot';
import type { Modification } from '@/core/package/verification.type';

import { checkAddedFields } from './added-field-rules';
import { checkCatalog } from './catalog-rules';
import { checkExistingFields, type FieldEdit } from './field-rules';
import { checkForm } from './form-rules';
import { checkPages } from './page-rules';
import { RevisionPair } from './revision-pair';
import { checkStructure } from './structure-rules';
import { checkXfa } from './xfa-rules';

interface RevisionDiff {
  modifications: Modification[];
  fieldEdits: FieldEdit[];
}

/**
 * Compares everything that is reachable from the two revisions' trailers. A difference is a modification
 * unless the rule for that part of the document names it. `baseline` is the first revision that a signature
 * or a manifest protects.
 */
export function diffRevisions(
  baseline: DocumentSnapshot,
  earlier: DocumentSnapshot,
  later: DocumentSnapshot,
): RevisionDiff {
  const pair = new RevisionPair(earlier, later);
  const { modifications: fieldModifications, fieldEdits } = checkExistingFields(pair);
  const editedFields = fieldEdits.filter((edit) => edit.isContentChanged).map((edit) => edit.laterField);
  const baselineReferences = new Set(baseline.fields.map(({ reference }) => reference));
  const modifications = [
    checkPages(pair),
    fieldModifications,
    checkAddedFields(
      pair,
      editedFields.filter(({ reference }) => !baselineReferences.has(reference)),
    ),
    checkForm(pair),
    checkXfa(pair, new Set(editedFields)),
    checkCatalog(pair),
    checkStructure(pair),
  ].flat();
  return { modifications, fieldEdits };
}
