import type { DocumentSnapshot } from '@/core/package/document-snapshot';
import type { Modification } from '@/core/package/verification.type';
import { readFieldLabel } from '@/core/pdf/form/field-label';
import { type FieldNode, getAcroForm } from '@/core/pdf/form/field-tree';
import { readFieldValue } from '@/core/pdf/form/field-value';
import { findAttributeOwner } from '@/core/pdf/pages/page-tree';
import { decodeNameToken } from '@/core/pdf/reader/pdf-name';
import type { PdfRevision } from '@/core/pdf/reader/pdf-revision';

import type { RevisionPair } from './revision-pair';

/** `/DR`, `/DA` and `/NeedAppearances` matter only through `isRestyled`. */
const IGNORED_KEYS = ['Type', 'Fields', 'XFA', 'SigFlags', 'NeedAppearances', 'DR', 'DA'];

function isFieldHierarchyUnchanged(pair: RevisionPair): boolean {
  const terminalReferences = new Set(pair.earlier.fields.map(({ reference }) => reference));
  const branches = new Set(pair.earlier.fields.flatMap(({ ancestors }) => ancestors));
  return [...branches].every(({ reference, dictionary }) => {
    if (terminalReferences.has(reference)) return true;
    const laterDictionary = pair.later.revision.resolveDictionary(reference);
    return (
      pair.isListUnchanged(dictionary, laterDictionary, 'Kids') &&
      pair.findChangedKeys(dictionary, laterDictionary, ['Kids']).length === 0
    );
  });
}

function needsAppearances(revision: PdfRevision): boolean {
  return revision.getBoolean(getAcroForm(revision), 'NeedAppearances') ?? false;
}

/** Returns the default appearance string with which a viewer would draw `field`, and the font that it names. */
function readDefaultStyle(revision: PdfRevision, field: FieldNode) {
  const acroForm = getAcroForm(revision);
  const operators = revision.getText(findAttributeOwner(field, 'DA') ?? acroForm, 'DA') ?? '';
  const fonts = revision.getDictionary(revision.getDictionary(acroForm, 'DR'), 'Font');
  return { operators, font: revision.get(fonts, decodeNameToken(/\/\S+/.exec(operators)?.[0] ?? '')) };
}

/** A viewer draws a field that has no usable appearance itself, so another font could show another value. */
function isRestyled({ earlier, later, drawingComparer }: RevisionPair, field: FieldNode): boolean {
  const isDrawnByViewer = ({ revision }: DocumentSnapshot) =>
    needsAppearances(revision) || field.widgets.some(({ dictionary }) => !revision.get(dictionary, 'AP'));
  if (!isDrawnByViewer(later)) return false;
  // A push button that is redrawn loses the initials or handwriting in its appearance.
  if (field.kind === 'pushButton') return !isDrawnByViewer(earlier);
  if (readFieldValue(earlier.revision, field) === '') return false;
  const earlierStyle = readDefaultStyle(earlier.revision, field);
  const laterStyle = readDefaultStyle(later.revision, field);
  // Acrobat supplies a missing default font whenever it saves a form.
  if (!earlierStyle.font && isDrawnByViewer(earlier)) return false;
  return (
    earlierStyle.operators !== laterStyle.operators ||
    !drawingComparer.isEqual(earlierStyle.font, laterStyle.font)
  );
}

/** Checks the AcroForm dictionary and the fields that only group other fields. */
export function checkForm(pair: RevisionPair): Modification[] {
  const { revision, fields, restrictions } = pair.earlier;
  const earlierForm = getAcroForm(revision);
  const laterForm = getAcroForm(pair.later.revision);
  const isStructureUnchanged =
    pair.findChangedKeys(earlierForm, laterForm, IGNORED_KEYS).length === 0 &&
    pair.isListUnchanged(earlierForm, laterForm, 'Fields') &&
    isFieldHierarchyUnchanged(pair);
  if (!isStructureUnchanged) return [{ kind: 'fieldStructureChanged' }];
  return fields
    .filter((field) => restrictions.isFieldLocked(field) && isRestyled(pair, field))
    .map((field) => ({ kind: 'lockedFieldChanged', fieldLabel: readFieldLabel(revision, field) }));
}
