import type { Modification, ModificationKind } from '@/core/package/verification.type';
import { readFieldLabel } from '@/core/pdf/form/field-label';
import { PERMISSION_LEVELS } from '@/core/pdf/form/field-locks';
import type { FieldNode } from '@/core/pdf/form/field-tree';
import type { PdfSignature } from '@/core/pdf/form/signature-fields';
import type { ObjectReader } from '@/core/pdf/reader/object-reader';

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
      (revision.getName(widget.dictionary, 'Subtype') === 'Widget' &&
        (mayDraw || isWidgetBlank(revision, widget))),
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
