import type { ByteSource } from '@/core/byte-source';
import type { FormField, VectorMark } from '@/core/pdf/document.type';
import { isValueField, type ValueChange } from '@/core/pdf/filling/field-filling';
import { findFillProblems, listValueChanges } from '@/core/pdf/filling/form-filling';
import { includeRepeatedFields } from '@/core/pdf/filling/xfa-filling';
import type { FieldNode } from '@/core/pdf/form/field-tree';
import { readFormFields } from '@/core/pdf/form/form-fields';
import { createDocumentEditor, type DocumentEditor } from '@/core/pdf/writer/document-editor';
import { openPdfForEditing } from '@/core/pdf/writer/revised-source';

import { readPermission } from './document-info';
import { createFieldError } from './field-error';
import type { Manifest, ManifestField } from './manifest.schema';
import { PackageError } from './package-error';
import type { FieldProblem, SignerInput, WriterDependencies } from './package.type';
import { readManifestForSigner } from './signer-turn';
import { listSigningDates } from './signing-date';

/** A visible, unlocked field that is the signer's own or unassigned. */
export interface EditableField extends FormField {
  node: FieldNode;
  /** Undefined when the field is unassigned. */
  assignment: ManifestField | undefined;
  mark: VectorMark | undefined;
}

/** A signer's input, resolved against the package. */
export interface SigningPlan {
  editor: DocumentEditor;
  editableFields: EditableField[];
  valueChanges: ValueChange[];
}

function isVisibleMark({ width, height, pathData, strokeWidth }: VectorMark): boolean {
  return pathData !== '' && Math.min(width, height) + (strokeWidth ?? 0) > 0;
}

function listEditableFields(
  { reader, fields }: DocumentEditor,
  manifest: Manifest,
  input: SignerInput,
): EditableField[] {
  const nodesByName = new Map(fields.map((node) => [node.name, node]));
  const assignmentsByName = new Map(manifest.fields.map((assignment) => [assignment.name, assignment]));
  const marksByName = new Map(Object.entries(input.marks).filter(([, mark]) => isVisibleMark(mark)));
  return readFormFields(reader, fields).flatMap((formField) => {
    const node = nodesByName.get(formField.name);
    const assignment = assignmentsByName.get(formField.name);
    if (!node || formField.isLocked || (assignment && assignment.signerId !== input.signerId)) return [];
    return { ...formField, node, assignment, mark: assignment && marksByName.get(formField.name) };
  });
}

/** Throws when it is not the signer's turn, or when `input` changes a field that they cannot edit. */
export function createSigningPlan(
  { crypto, loadUnicodeFont }: WriterDependencies,
  source: ByteSource,
  input: SignerInput,
): SigningPlan {
  const editor = createDocumentEditor(openPdfForEditing(crypto, source), loadUnicodeFont);
  const manifest = readManifestForSigner(editor.reader, editor.fields, input.signerId);
  const editableFields = listEditableFields(editor, manifest, input);
  const hasSignatureField = editableFields.some(({ kind, assignment }) => kind === 'signature' && assignment);
  if (!hasSignatureField || readPermission(editor.file, editor.fields).permission === 'readOnly') {
    throw new PackageError('signingNotPermitted', `Signer ${input.signerId} has no unlocked signature field`);
  }

  const assignments = editableFields.flatMap(({ assignment }) => assignment ?? []);
  const valuesByName = new Map(Object.entries(input.values));
  for (const { field, value } of listSigningDates(editor, assignments, input.signingTime))
    valuesByName.set(field.name, value);
  const valueChanges = listValueChanges(editor, valuesByName);

  const editableNodes = new Set(editableFields.map(({ node }) => node));
  const forbiddenChange = valueChanges.find(({ field }) => !editableNodes.has(field));
  if (forbiddenChange)
    throw createFieldError(editor, { code: 'fieldNotEditable', fieldName: forbiddenChange.field.name });
  return {
    editor,
    editableFields,
    valueChanges: includeRepeatedFields(editor, valueChanges, [...editableNodes]),
  };
}

export async function findPlanProblems({
  editor,
  editableFields,
  valueChanges,
}: SigningPlan): Promise<FieldProblem[]> {
  const newValuesByName = new Map(valueChanges.map(({ field, value }) => [field.name, value]));
  const isEmpty = ({ name, node, value, mark }: EditableField) =>
    isValueField(node) ? (newValuesByName.get(name) ?? value).trim() === '' : !mark;
  const emptyFieldProblems = editableFields
    .filter((field) => field.assignment?.required && isEmpty(field))
    .map(({ name }): FieldProblem => ({ code: 'requiredFieldEmpty', fieldName: name }));
  return [...emptyFieldProblems, ...(await findFillProblems(editor, valueChanges))];
}

/** Returns what would make `createSignerRevisions` refuse `input`, so that it shows before the PIN is asked. */
export async function findFieldProblems(
  dependencies: WriterDependencies,
  source: ByteSource,
  input: SignerInput,
): Promise<FieldProblem[]> {
  return findPlanProblems(createSigningPlan(dependencies, source, input));
}
