import type { PDFDict } from 'pdf-lib';

import type { Modification, ModificationKind } from '@/core/package/verification.type';
import { ANNOTATION_FLAGS } from '@/core/pdf/form/annotation-flags';
import { readFieldLabel } from '@/core/pdf/form/field-label';
import { PERMISSION_LEVELS } from '@/core/pdf/form/field-locks';
import { FIELD_FLAGS, type FieldNode, hasFieldFlag } from '@/core/pdf/form/field-tree';
import { toName } from '@/core/pdf/reader/pdf-name';

import type { RevisionPair } from './revision-pair';

/** A field's value and appearance. Acrobat adds `/Lock` to a signature field while it signs it. */
const CONTENT_KEYS = ['V', 'I', 'RV', 'AP', 'AS', 'DA', 'Q', 'DR', 'MK', 'Lock'];
/** `/M` is a modification date. The others have comparisons of their own. */
const IGNORED_KEYS = ['M', 'Ff', 'F', 'Kids'];
/** Optional entries that other software supplies when it rewrites a widget. */
const REDUNDANT_KEYS = ['P', 'Type'];
const ANNOTATION_LOCK_FLAGS =
  ANNOTATION_FLAGS.readOnly | ANNOTATION_FLAGS.locked | ANNOTATION_FLAGS.lockedContents;

type FieldAspect = 'structure' | 'content' | 'readOnlyFlag';

/** A permitted change to an existing field. */
export interface FieldEdit {
  earlierField: FieldNode;
  laterField: FieldNode;
  /** False when only the ReadOnly flag changed. */
  isContentChanged: boolean;
}

interface DictionaryPair {
  earlierField: FieldNode;
  laterField: FieldNode;
  earlier: PDFDict;
  later: PDFDict | undefined;
}

function compareFlags(
  pair: RevisionPair,
  { earlierField, laterField, earlier, later }: DictionaryPair,
): FieldAspect[] {
  const findChangedBits = (key: string, earlierDefault: number, laterDefault: number) =>
    (pair.earlier.revision.getNumber(earlier, key) ?? earlierDefault) ^
    (pair.later.revision.getNumber(later, key) ?? laterDefault);
  const fieldBits = findChangedBits('Ff', earlierField.flags, laterField.flags);
  const annotationBits = findChangedBits('F', 0, 0) & ~ANNOTATION_LOCK_FLAGS;
  const aspects: FieldAspect[] = [];
  if (fieldBits !== 0) aspects.push(fieldBits === FIELD_FLAGS.readOnly ? 'readOnlyFlag' : 'structure');
  if (annotationBits !== 0) {
    const makesSignaturePrintable =
      earlierField.kind === 'signature' && annotationBits === ANNOTATION_FLAGS.print;
    aspects.push(makesSignaturePrintable ? 'content' : 'structure');
  }
  return aspects;
}

function compareEntries(pair: RevisionPair, { earlierField, earlier, later }: DictionaryPair): FieldAspect[] {
  if (!pair.isListUnchanged(earlier, later, 'Kids')) return ['structure'];
  const isSigned = () =>
    pair.later.signedFields.some(({ field }) => field.reference === earlierField.reference);
  return pair.findChangedKeys(earlier, later, IGNORED_KEYS).flatMap((key) => {
    if (REDUNDANT_KEYS.includes(key) && !earlier.has(toName(key))) return [];
    return CONTENT_KEYS.includes(key) && (key !== 'Lock' || isSigned()) ? 'content' : 'structure';
  });
}

function findChangedAspects(
  pair: RevisionPair,
  earlierField: FieldNode,
  laterField: FieldNode,
): FieldAspect[] {
  if (earlierField.name !== laterField.name || earlierField.kind !== laterField.kind) return ['structure'];
  const separateWidgets = earlierField.widgets.filter(
    ({ reference }) => reference !== earlierField.reference,
  );
  return [earlierField, ...separateWidgets].flatMap(({ reference, dictionary }) => {
    const later = pair.later.revision.resolveDictionary(reference);
    const dictionaries = { earlierField, laterField, earlier: dictionary, later };
    return compareFlags(pair, dictionaries).concat(compareEntries(pair, dictionaries));
  });
}

function isSignatureRemoved({ earlier, later }: RevisionPair, earlierField: FieldNode): boolean {
  return (
    earlier.signedFields.some(({ field }) => field === earlierField) &&
    !later.signedFields.some(({ field }) => field.reference === earlierField.reference)
  );
}

function checkField(
  pair: RevisionPair,
  earlierField: FieldNode,
  laterField: FieldNode | undefined,
): ModificationKind | FieldEdit | null {
  if (isSignatureRemoved(pair, earlierField)) return 'signatureRemoved';
  if (!laterField) return 'fieldStructureChanged';
  const aspects = findChangedAspects(pair, earlierField, laterField);
  if (aspects.length === 0) return null;
  if (aspects.includes('structure')) return 'fieldStructureChanged';

  const isContentChanged = aspects.includes('content');
  const { permissionLevel, isFieldLocked } = pair.earlier.restrictions;
  const isLocked = permissionLevel === PERMISSION_LEVELS.noChanges || isFieldLocked(earlierField);
  if (!isLocked) return { earlierField, laterField, isContentChanged };
  return isContentChanged || !hasFieldFlag(laterField, 'readOnly') ? 'lockedFieldChanged' : null;
}

/** An unlocked field may change its value, its appearance and its ReadOnly flag. */
export function checkExistingFields(pair: RevisionPair): {
  modifications: Modification[];
  fieldEdits: FieldEdit[];
} {
  const laterFields = new Map(pair.later.fields.map((field) => [field.reference, field]));
  const modifications: Modification[] = [];
  const fieldEdits: FieldEdit[] = [];
  for (const earlierField of pair.earlier.fields) {
    const result = checkField(pair, earlierField, laterFields.get(earlierField.reference));
    if (typeof result === 'string') {
      modifications.push({ kind: result, fieldLabel: readFieldLabel(pair.earlier.revision, earlierField) });
    } else if (result) {
      fieldEdits.push(result);
    }
  }
  return { modifications, fieldEdits };
}
