import { appendSignedEdit } from './pdf-edits';
import { buildRawPdf, createFormObjects, formatWidget, type RawObjects } from './raw-pdf';

export const SIGNED_FORM_FIELDS = {
  10: formatWidget('/FT /Sig /T (approval)'),
  11: formatWidget('/FT /Tx /T (amount) /V (100)'),
};

/** Returns a form that is signed but is not a package. `objects` replace or add to its objects. */
export function buildSignedForm(
  objects: RawObjects = {},
  lockedFieldNames: string[] = [],
): Promise<Uint8Array> {
  const bytes = buildRawPdf({ ...createFormObjects(SIGNED_FORM_FIELDS), ...objects });
  return appendSignedEdit(bytes, 'approval', { lockedFieldNames });
}

/** Returns a signed form whose signature forbids every later change. */
export function buildReadOnlyForm(): Promise<Uint8Array> {
  return buildSignedForm({ 10: formatWidget('/FT /Sig /T (approval) /Lock << /Action /All /P 1 >>') });
}
