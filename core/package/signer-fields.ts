import {
  type SignatureContent,
  writeMarkAppearances,
  writeSignatureAppearances,
} from '@/core/pdf/appearance/signature-appearance';
import { isValueField, refreshAppearances, setFieldReadOnly } from '@/core/pdf/filling/field-filling';
import { fillForm } from '@/core/pdf/filling/form-filling';
import { normalizeText } from '@/core/pdf/filling/normalize-text';
import { findUnsupportedCharacters } from '@/core/pdf/fonts/font-set';
import type { DocumentEditor } from '@/core/pdf/writer/document-editor';
import type { Certificate } from '@/core/pki/certificate.type';

import type { EditableField, SigningPlan } from './signer-input';

export type SignatureCaption = Omit<SignatureContent, 'mark'>;

/** A name that the fonts cannot draw must not prevent signing, so the email address or serial number replaces it. */
async function selectDrawableName(
  { fonts }: DocumentEditor,
  name: string,
  certificate: Certificate,
): Promise<string> {
  for (const candidate of [name, ...certificate.emailAddresses]) {
    const text = normalizeText(candidate, false);
    if (text !== '' && findUnsupportedCharacters(await fonts.selectFont(text, 'sans'), text) === '')
      return text;
  }
  return `Certificate ${certificate.serialNumber}`;
}

export async function createSignatureCaption(
  editor: DocumentEditor,
  certificate: Certificate,
  signingTime: Date,
): Promise<SignatureCaption> {
  return {
    displayName: await selectDrawableName(editor, certificate.displayName, certificate),
    certificateName: await selectDrawableName(editor, certificate.subjectCommonName, certificate),
    signingTime,
  };
}

/** Draws a signature or initials field. A signature box that is neither marked nor signed stays blank. */
export async function drawHandwriting(
  editor: DocumentEditor,
  { node, assignment, mark }: EditableField,
  caption: SignatureCaption,
): Promise<void> {
  const hasCaption = mark ? assignment?.type === 'signature' : node.kind === 'signature';
  if (hasCaption) await writeSignatureAppearances(editor, node, { ...caption, mark });
  else writeMarkAppearances(editor, node, mark);
}

/** Redraws even the unchanged fields, so that the signature never covers an appearance that hides its value. */
export async function fillSignerFields(
  { editor, editableFields, valueChanges }: SigningPlan,
  caption: SignatureCaption,
): Promise<void> {
  await fillForm(editor, valueChanges);
  const changedNodes = new Set(valueChanges.map(({ field }) => field));
  for (const field of editableFields) {
    if (!field.assignment || changedNodes.has(field.node)) continue;
    if (isValueField(field.node)) await refreshAppearances(editor, field.node);
    else if (field.kind === 'pushButton') await drawHandwriting(editor, field, caption);
  }
}

/**
 * Sets ReadOnly on the signer's fields, the unassigned ones that they filled, and those in the `/Lock` of
 * `signatureFields`. Returns the qualified names for the FieldMDP transform.
 */
export function lockSignerFields(
  { editor, editableFields, valueChanges }: SigningPlan,
  signatureFields: readonly EditableField[],
): string[] {
  const ownNodes = editableFields
    .filter((field) => field.assignment && !signatureFields.includes(field))
    .map(({ node }) => node);
  const lockedNodes = new Set([...ownNodes, ...valueChanges.map(({ field }) => field)]);
  const publisherLockedNames = new Set(signatureFields.flatMap(({ lockedFieldNames }) => lockedFieldNames));
  for (const { name, kind, node } of editableFields) {
    if (kind !== 'signature' && (lockedNodes.has(node) || publisherLockedNames.has(name)))
      setFieldReadOnly(node);
  }

  // Some forms repeat a name. Listing it would also lock the other field, which a later signer may need.
  const unlockedNames = new Set(
    editor.fields.filter((node) => !lockedNodes.has(node)).map((node) => node.qualifiedName),
  );
  return Array.from(lockedNodes, ({ qualifiedName }) => qualifiedName).filter(
    (name) => !unlockedNames.has(name),
  );
}
