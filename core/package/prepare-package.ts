import type { ByteSource } from '@/core/byte-source';
import { addFields, type FieldDefinition } from '@/core/pdf/filling/field-creation';
import { fillForm, findFillProblems, listValueChanges } from '@/core/pdf/filling/form-filling';
import {
  hasUnwritableXfa,
  removeXfaAndUsageRights,
  resolveNeedAppearances,
  setSignatureFlags,
} from '@/core/pdf/filling/form-settings';
import { readSignedFields } from '@/core/pdf/form/signature-fields';
import { openPdf } from '@/core/pdf/reader/pdf-file';
import { createDocumentEditor, type DocumentEditor } from '@/core/pdf/writer/document-editor';
import { RevisedSource } from '@/core/pdf/writer/revised-source';
import { serializeRevision } from '@/core/pdf/writer/revision-writer';

import { readPermission } from './document-info';
import { createFieldError } from './field-error';
import { assertCanPrepare, assertFieldsFillable, assertSignedContentVisible } from './layout-checks';
import { type Manifest, MANIFEST_VERSION, manifestSchema, MAX_LABEL_LENGTH } from './manifest.schema';
import { MANIFEST_KEY } from './package-entries';
import type { LayoutField, PrepareRequest, WriterDependencies } from './package.type';
import { assertRequiredFieldsAcceptValues } from './required-fields';
import { assignScriptedDates } from './scripted-dates';
import { assertSigningDatesFit } from './signing-date';
import { writePackageEntry } from './write-package-entry';

function createManifest({ preparedAt, signers, fields, ...identity }: PrepareRequest): Manifest {
  return manifestSchema.parse({
    ...identity,
    version: MANIFEST_VERSION,
    preparedAt: preparedAt.toISOString(),
    signers: [...signers].sort((first, second) => first.order - second.order),
    fields: fields
      .filter(({ signerId }) => signerId !== null)
      .map((field) => ({ ...field, label: field.label.slice(0, MAX_LABEL_LENGTH) })),
  });
}

/** A signer needs one `/Sig` field: an existing one, or else their first new one, preferably required. */
function isPrimarySignatureField(field: LayoutField, fields: readonly LayoutField[]): boolean {
  const signatureFields = fields.filter(
    ({ type, signerId }) => type === 'signature' && signerId === field.signerId,
  );
  const existingField = signatureFields.find(({ placement }) => placement === null);
  return field === (existingField ?? signatureFields.find(({ required }) => required) ?? signatureFields[0]);
}

function selectFieldKind(
  field: LayoutField,
  fields: readonly LayoutField[],
  canAddButtons: boolean,
): FieldDefinition['kind'] {
  switch (field.type) {
    case 'signature':
      return canAddButtons && !isPrimarySignatureField(field, fields) ? 'pushButton' : 'signature';
    case 'initials':
      return 'pushButton';
    case 'date':
    case 'text':
      return 'text';
    case 'checkbox':
      return 'checkbox';
    case 'radio':
    case 'dropdown':
      throw new RangeError(`The new field "${field.name}" cannot have type ${field.type}`);
  }
}

function listFieldDefinitions(fields: readonly LayoutField[], canAddButtons: boolean): FieldDefinition[] {
  return fields.flatMap((field) => {
    const { name, type, label, required, placement } = field;
    if (!placement) return [];
    const kind = selectFieldKind(field, fields, canAddButtons);
    return {
      name,
      kind,
      label,
      isRequired: required,
      canWrap: type === 'text',
      pageIndex: placement.pageIndex,
      rect: placement.rect,
    };
  });
}

async function applyLayout(editor: DocumentEditor, fields: readonly LayoutField[]): Promise<void> {
  const canEdit = readPermission(editor.file, editor.fields).permission === 'edit';
  const definitions = listFieldDefinitions(fields, canEdit);
  if (readSignedFields(editor.reader, editor.fields).length === 0) await resolveNeedAppearances(editor);
  else assertSignedContentVisible(editor, fields);
  if (canEdit && (definitions.length > 0 || hasUnwritableXfa(editor))) removeXfaAndUsageRights(editor);
  if (definitions.length > 0) await addFields(editor, definitions);
  setSignatureFlags(editor);
}

/** Returns `source` followed, in memory, by a revision with the manifest, new fields and the sender's values. */
export async function appendPrepareRevision(
  { crypto, loadUnicodeFont }: WriterDependencies,
  source: ByteSource,
  request: PrepareRequest,
): Promise<ByteSource> {
  const editor = createDocumentEditor(openPdf(crypto, source), loadUnicodeFont);
  const manifest = createManifest({ ...request, fields: assignScriptedDates(editor, request) });
  assertCanPrepare(
    editor,
    request.fields.filter(({ placement }) => placement !== null),
  );
  await applyLayout(editor, request.fields);

  const senderChanges = listValueChanges(
    editor,
    new Map(request.fields.map(({ name, value }) => [name, value])),
  );
  assertFieldsFillable(editor, manifest, senderChanges);
  await assertSigningDatesFit(editor, manifest.fields);
  const [problem] = await findFillProblems(editor, senderChanges);
  if (problem) throw createFieldError(editor, problem);

  await fillForm(editor, senderChanges);
  await assertRequiredFieldsAcceptValues(editor, manifest.fields);
  writePackageEntry(editor.file, MANIFEST_KEY, manifest);
  editor.fonts.embedFonts();
  return new RevisedSource(editor.file, serializeRevision(crypto, editor.file).bytes);
}
