import { buildField } from '@/dev/testing/layout-builders';
import { TEST_MARK } from '@/dev/testing/package-builder';
import { EMPTY_APPEARANCE, type Handwriting } from '@/types/signature-appearance.type';

import {
  type AppliedMark,
  EMPTY_DRAFT,
  findEmptyRequiredFields,
  findInitialField,
  findReusableMark,
  getDraftProgress,
  getSigningEntries,
  withMark,
  withSavedAppearance,
  withValue,
} from './signing-draft';

const signatureField = buildField('signature', { type: 'signature', signerId: 'dana', required: true });
const initialsField = buildField('initials', { type: 'initials', signerId: 'dana' });
const nameField = buildField('name', { signerId: 'dana', required: true });
const unassignedField = buildField('unassigned', { required: true });
const fields = [signatureField, initialsField, nameField, unassignedField];

const handwriting: Handwriting = { kind: 'drawn', strokes: [], mark: TEST_MARK };
const appearance = { signature: handwriting, initials: handwriting };
const drawnMark: AppliedMark = { mark: { ...TEST_MARK, pathData: 'M0 0L9 9' }, method: 'drawn' };
const signedDraft = withMark(EMPTY_DRAFT, [signatureField], drawnMark);

describe('required fields', () => {
  it('excludes optional and unassigned fields', () => {
    expect(findEmptyRequiredFields(EMPTY_DRAFT, fields)).toEqual([signatureField, nameField]);
  });

  it('treats whitespace as empty', () => {
    expect(findEmptyRequiredFields(withValue(signedDraft, nameField, ' '), fields)).toEqual([nameField]);
  });

  it('measures progress by them alone', () => {
    expect(getDraftProgress(signedDraft, fields)).toBe(0.5);
  });
});

describe('findInitialField', () => {
  it('does not skip an optional field that precedes the signature', () => {
    expect(findInitialField(EMPTY_DRAFT, [initialsField, signatureField])).toBe(initialsField);
  });

  it('resumes after the filled fields', () => {
    expect(findInitialField(signedDraft, [signatureField, nameField])).toBe(nameField);
  });
});

describe('findReusableMark', () => {
  it('prefers the saved appearance', () => {
    expect(findReusableMark(signedDraft, fields, appearance, 'signature')).toEqual({
      mark: TEST_MARK,
      method: 'tap',
    });
  });

  it('falls back to a drawing made for this document', () => {
    expect(findReusableMark(signedDraft, fields, EMPTY_APPEARANCE, 'signature')).toBe(drawnMark);
  });

  it('never offers a signature as initials', () => {
    expect(findReusableMark(signedDraft, fields, EMPTY_APPEARANCE, 'initials')).toBeUndefined();
  });
});

describe('withSavedAppearance', () => {
  it('leaves optional initials empty', () => {
    expect([...withSavedAppearance(EMPTY_DRAFT, fields, appearance).marks.keys()]).toEqual(['signature']);
  });

  it('keeps a mark that the signer already made', () => {
    expect(withSavedAppearance(signedDraft, fields, appearance).marks.get('signature')).toBe(drawnMark);
  });
});

describe('getSigningEntries', () => {
  it('omits the entries of fields that are no longer fillable', () => {
    const draft = withValue(signedDraft, nameField, 'Dana');

    expect(getSigningEntries(draft, [initialsField])).toEqual({ values: {}, marks: {}, method: 'tap' });
  });

  it('omits a value that was changed back', () => {
    const draft = withValue(withValue(EMPTY_DRAFT, unassignedField, 'x'), unassignedField, '');

    expect(getSigningEntries(draft, fields).values).toEqual({});
  });

  it('includes an emptied value of the sender', () => {
    const filledField = { ...nameField, value: 'Alex' };

    expect(getSigningEntries(withValue(EMPTY_DRAFT, filledField, ''), [filledField]).values).toEqual({
      name: '',
    });
  });

  it.each([
    [signatureField, 'drawn'],
    [initialsField, 'tap'],
  ])('takes the method from signature fields only (case %#)', (field, expectedMethod) => {
    expect(getSigningEntries(withMark(EMPTY_DRAFT, [field], drawnMark), fields).method).toBe(expectedMethod);
  });
});
