import type { PDFDict } from 'pdf-lib';

import type { Modification, ModificationKind } from '@/core/package/verification.type';
import { readFieldLabel } from '@/core/pdf/form/field-label';
import { PERMISSION_LEVELS } from '@/core/pdf/form/field-locks';
import type { FieldNode, WidgetNode } from '@/core/pdf/form/field-tree';
import type { PdfSignature } from '@/core/pdf/form/signature-fields';
import type { ObjectReader } from '@/core/pdf/reader/object-reader';
import { assertNestingDepth } from '@/core/pdf/reader/read-limits';

import { isWidgetBlank } from './blank-widget';
import type { RevisionPair } from './revision-pair';

/** Signing software adds a field and signs it in one revision even where certification allows only signing. */
function isPermittedByCertification(
  permissionLevel: number | null,
  signature: PdfSignature | undefined,
): boolean {
  if (permissionLevel === PERMISSION_LEVELS.noChanges) return signature?.isDocumentTimestamp ?? false;
  return permissionLevel !== PERMISSION_LEVELS.fillAndSign || signature !== undefined;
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

function findViolation({ earlier, later }: RevisionPair, field: FieldNode): ModificationKind | null {
  const { revision } = later;
  const signature = later.signedFields.find((signedField) => signedField.field === field)?.signature;
  const isPermitted =
    field.kind === 'signature' &&
    isPermittedByCertification(earlier.restrictions.permissionLevel, signature) &&
    !hasActions(revision, field) &&
    // Viewers treat fields that have the same name as one field.
    !earlier.fields.some(
      ({ qualifiedName, kind }) => qualifiedName === field.qualifiedName && kind !== 'signature',
    );
  if (!isPermitted) return 'fieldStructureChanged';

  // Only a signer, whom the Inspector names, may draw on the page.
  const mayDraw = signature !== undefined && !signature.isDocumentTimestamp;
  const areWidgetsPermitted = field.widgets.every(
    (widget) =>
      widget.pageIndex === null ||
      (isSignatureWidget(revision, widget) && (mayDraw || isWidgetBlank(revision, widget))),
  );
  return areWidgetsPermitted ? null : 'annotationChanged';
}

/** Only signature fields may be added. */
export function checkAddedFields(pair: RevisionPair): Modification[] {
  return pair.addedFields.flatMap((field) => {
    const kind = findViolation(pair, field);
    return kind ? [{ kind, fieldLabel: readFieldLabel(pair.later.revision, field) }] : [];
  });
}
