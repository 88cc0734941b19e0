import { getAcroForm } from '@/core/pdf/form/field-tree';
import { toName } from '@/core/pdf/reader/pdf-name';
import type { DocumentEditor } from '@/core/pdf/writer/document-editor';
import {
  findChildDictionary,
  findOrCreateChildDictionary,
  updateEntries,
} from '@/core/pdf/writer/object-editing';
import { readXfaData } from '@/core/pdf/xfa/xfa-packets';

import { isValueField, refreshAppearances } from './field-filling';

/** SignaturesExist and AppendOnly: ISO 32000-2 table 225. */
const SIGNATURE_FLAGS = 3;

/** Tells other viewers to save the file only by appending to it. */
export function setSignatureFlags({ reader, catalog }: DocumentEditor): void {
  const acroForm = findOrCreateChildDictionary(catalog, 'AcroForm');
  if (reader.getNumber(acroForm.dictionary, 'SigFlags') !== SIGNATURE_FLAGS) {
    updateEntries(acroForm, { SigFlags: SIGNATURE_FLAGS });
  }
}

/** `/NeedAppearances` makes viewers redraw every field, which erases initials. Draws them once instead. */
export async function resolveNeedAppearances(editor: DocumentEditor): Promise<void> {
  const acroForm = findChildDictionary(editor.catalog, 'AcroForm');
  if (!acroForm || !editor.reader.getBoolean(acroForm.dictionary, 'NeedAppearances')) return;
  for (const field of editor.fields.filter(isValueField)) await refreshAppearances(editor, field);
  updateEntries(acroForm, { NeedAppearances: null });
}

/** Acrobat would show such a form without the values that are written to its AcroForm fields. */
export function hasUnwritableXfa({ reader }: DocumentEditor): boolean {
  return reader.get(getAcroForm(reader), 'XFA') !== undefined && readXfaData(reader) === null;
}

/** Acrobat hides fields that the XFA template lacks, and warns when a change exceeds the usage rights. */
export function removeXfaAndUsageRights({ catalog }: DocumentEditor): void {
  const acroForm = findChildDictionary(catalog, 'AcroForm');
  if (acroForm?.dictionary.has(toName('XFA'))) updateEntries(acroForm, { XFA: null });
  const permissions = findChildDictionary(catalog, 'Perms');
  if (permissions) updateEntries(permissions, { UR: null, UR3: null });
}
