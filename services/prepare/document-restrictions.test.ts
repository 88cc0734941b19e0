import { PLACEABLE_FIELD_TYPES } from '@/core/package/manifest.schema';
import { buildField } from '@/dev/testing/layout-builders';

import {
  canAddField,
  canPlaceField,
  canTakeSignature,
  type DocumentFacts,
  listDocumentNotices,
} from './document-restrictions';

const RESTRICTED_FORM: DocumentFacts = {
  permission: 'fillAndSign',
  canAddSignatureFields: false,
  hasCalculations: false,
  fields: [],
  signatures: [],
};

describe('canAddField', () => {
  it('allows at most signature fields in a fill-and-sign file', () => {
    const facts = { ...RESTRICTED_FORM, canAddSignatureFields: true };

    expect(PLACEABLE_FIELD_TYPES.filter((type) => canAddField(facts, type))).toEqual(['signature']);
  });
});

describe('canPlaceField', () => {
  it('offers the types that the fields of a restricted form can serve as', () => {
    const facts = { ...RESTRICTED_FORM, fields: [buildField('name')] };

    expect(PLACEABLE_FIELD_TYPES.filter((type) => canPlaceField(facts, type, 'dana'))).toEqual([
      'date',
      'text',
    ]);
  });
});

describe('canTakeSignature', () => {
  it.each([true, false])(
    'depends on the only signature field of a restricted form: isLocked %p',
    (isLocked) => {
      const fields = [buildField('signature', { type: 'signature', isLocked })];

      expect(canTakeSignature({ ...RESTRICTED_FORM, fields })).toBe(!isLocked);
    },
  );
});

describe('listDocumentNotices', () => {
  it('puts calculations before the restrictions of the publisher', () => {
    expect(listDocumentNotices({ ...RESTRICTED_FORM, hasCalculations: true })).toEqual([
      'calculations',
      'publisherRestricted',
      'noNewSignatureFields',
    ]);
  });
});
