import type { PDFDict, PDFObject } from 'pdf-lib';

import type { DocumentSnapshot } from '@/core/package/document-snapshot';
import { coversSignedContent } from '@/core/package/signature-coverage';
import type { Modification, ModificationKind } from '@/core/package/verification.type';
import { readFieldLabel } from '@/core/pdf/form/field-label';
import { PERMISSION_LEVELS } from '@/core/pdf/form/field-locks';
import type { FieldNode, WidgetNode } from '@/core/pdf/form/field-tree';
import type { PdfSignature } from '@/core/pdf/form/signature-fields';
import { readRect } from '@/core/pdf/pdf-rect';
import type { ObjectReader } from '@/core/pdf/reader/object-reader';
import { assertNestingDepth } from '@/core/pdf/reader/read-limits';

import { isFieldBlank } from './blank-field';
import type { RevisionPair } from './revision-pair';

/** Signing software adds a field and signs it in one revision even where certification allows only signing. */
function isPermittedByCertification(
  permissionLevel: number | null,
  signature: PdfSignature | undefined,
): boolean {
  if (permissionLevel === PERMISSION_LEVELS.noChanges) return signature?.isDocumentTimestamp ?? false;
  return permissionLevel !== PERMISSION_LEVELS.fillAndSign || signature !== undefined;
}

/** A viewer draws a widget on every page that lists it, and guesses where when its `/Rect` is invalid. */
function listPlacements({ revision, pages }: DocumentSnapshot, { widgets }: FieldNode) {
  const widgetReferences = new Set<PDFObject>(widgets.map(({ reference }) => reference));
  return pages.flatMap(({ dictionary, geometry }, pageIndex) =>
    revision
      .getArray(dictionary, 'Annots')
      .filter((annotation) => widgetReferences.has(annotation))
      .map((widget) => ({
        pageIndex,
        rect: readRect(revision, revision.resolveDictionary(widget), 'Rect') ?? geometry.cropBox,
      })),
  );
}

function hasActions(reader: ObjectReader, field: FieldNode): boolean {
  return [field, ...field.ancestors, ...field.widgets].some(
    ({ dictionary }) => reader.get(dictionary, 'A') ?? reader.get(dictionary, 'AA'),
  );
}

/** Follows `/Parent`, as a viewer that starts from the page does. It need not agree with `/Kids`. */
function readWidgetFieldType(
  reader: ObjectReader,
  dictionary: PDFDict | undefined,
  depth = 0,
): string | undefined {
  assertNestingDepth(depth);
  if (!dictionary) return undefined;
  return (
    reader.getName(dictionary, 'FT') ??
    readWidgetFieldType(reader, reader.getDictionary(dictionary, 'Parent'), depth + 1)
  );
}

function isSignatureWidget(reader: ObjectReader, { dictionary }: WidgetNode): boolean {
  return (
    reader.getName(dictionary, 'Subtype') === 'Widget' && readWidgetFieldType(reader, dictionary) === 'Sig'
  );
}

function findSignature({ signedFields }: DocumentSnapshot, field: FieldNode): PdfSignature | undefined {
  return signedFields.find((signedField) => signedField.field === field)?.signature;
}

/** Only a signer, whom the Inspector names, may draw on the page. */
function findDrawingViolation({ earlier, later }: RevisionPair, field: FieldNode): ModificationKind | null {
  if (isFieldBlank(later.revision, field)) return null;
  const signature = findSignature(later, field);
  if (!signature || signature.isDocumentTimestamp) return 'annotationChanged';
  return coversSignedContent(earlier, listPlacements(later, field)) ? 'contentCovered' : null;
}

function findViolation(pair: RevisionPair, field: FieldNode): ModificationKind | null {
  const { earlier, later } = pair;
  const { revision } = later;
  const { permissionLevel } = earlier.restrictions;
  const isPermitted =
    field.kind === 'signature' &&
    isPermittedByCertification(permissionLevel, findSignature(later, field)) &&
    !hasActions(revision, field) &&
    // Viewers treat fields that have the same name as one field.
    !earlier.fields.some(
      ({ qualifiedName, kind }) => qualifiedName === field.qualifiedName && kind !== 'signature',
    );
  if (!isPermitted) return 'fieldStructureChanged';

  const hasOnlySignatureWidgets = field.widgets.every(
    (widget) => widget.pageIndex === null || isSignatureWidget(revision, widget),
  );
  return hasOnlySignatureWidgets ? findDrawingViolation(pair, field) : 'annotationChanged';
}

/**
 * Only signature fields may be added. `redrawnFields` were added by an earlier revision, and obey the same
 * limits on drawing.
 */
export function checkAddedFields(pair: RevisionPair, redrawnFields: readonly FieldNode[]): Modification[] {
  const describeViolation = (field: FieldNode, kind: ModificationKind | null) =>
    kind ? [{ kind, fieldLabel: readFieldLabel(pair.later.revision, field) }] : [];
  return [
    ...pair.addedFields.flatMap((field) => describeViolation(field, findViolation(pair, field))),
    ...redrawnFields.flatMap((field) => describeViolation(field, findDrawingViolation(pair, field))),
  ];
}
