import type { PageGeometry } from '@/core/pdf/document.type';
import { createSignerRecord, type DraftLayout } from '@/services/packages/draft-layout';
import type { FieldRecord } from '@/types/package-content.type';

export const LETTER_PAGE: PageGeometry = {
  cropBox: { x: 0, y: 0, width: 612, height: 792 },
  rotation: 0,
  userUnit: 1,
};

/** By default, an unassigned text field of the form itself, on the first page. */
export function buildField(name: string, overrides: Partial<FieldRecord> = {}): FieldRecord {
  return {
    name,
    signerId: null,
    type: 'text',
    label: name,
    required: false,
    isNew: false,
    widgets: [{ pageIndex: 0, rect: { x: 100, y: 100, width: 120, height: 20 }, onValue: null }],
    value: '',
    options: [],
    isLocked: false,
    isMultiline: false,
    maxLength: null,
    lockedFieldNames: [],
    ...overrides,
  };
}

/** Each signer's id is also their name. */
export function buildLayout(fields: FieldRecord[], signerIds = ['dana', 'alex']): DraftLayout {
  return {
    fields,
    signers: signerIds.map((id, index) =>
      createSignerRecord(id, { name: id, email: `${id}@example.gov` }, index + 1),
    ),
  };
}
