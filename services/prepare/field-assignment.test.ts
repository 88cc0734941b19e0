import { buildField, buildLayout } from '@/dev/testing/layout-builders';
import type { DraftLayout } from '@/services/packages/draft-layout';

import { assignField, assignFieldAs, assignPageFields, canServeAs } from './field-assignment';

const TWO_SECTION_FORM = buildLayout([
  buildField('name'),
  buildField('requesterSignature', { type: 'signature', lockedFieldNames: ['name'] }),
  buildField('decision'),
  buildField('approverSignature', {
    type: 'signature',
    lockedFieldNames: ['name', 'requesterSignature', 'decision'],
  }),
  buildField('remarks'),
]);

function listFieldNames({ fields }: DraftLayout, signerId: string): string[] {
  return fields.filter((field) => field.signerId === signerId).map(({ name }) => name);
}

describe('assignField', () => {
  it('assigns the fields that a signature field locks along with it', () => {
    const layout = assignField(TWO_SECTION_FORM, 'requesterSignature', 'dana');

    expect(listFieldNames(layout, 'dana')).toEqual(['name', 'requesterSignature']);
  });

  it('leaves out a section that a later signature only locks again', () => {
    const layout = assignField(TWO_SECTION_FORM, 'approverSignature', 'alex');

    expect(listFieldNames(layout, 'alex')).toEqual(['decision', 'approverSignature']);
  });

  it('suggests nothing from a lock on the whole form', () => {
    const form = buildLayout([
      buildField('name'),
      buildField('signature', { type: 'signature', lockedFieldNames: ['name'] }),
    ]);

    expect(listFieldNames(assignField(form, 'signature', 'alex'), 'alex')).toEqual(['signature']);
  });

  it('keeps a field that the sender assigned to another signer', () => {
    const layout = assignField(assignField(TWO_SECTION_FORM, 'name', 'alex'), 'requesterSignature', 'dana');

    expect(listFieldNames(layout, 'alex')).toEqual(['name']);
  });

  it('moves a section when its signature field is reassigned', () => {
    const layout = assignField(
      assignField(TWO_SECTION_FORM, 'requesterSignature', 'dana'),
      'requesterSignature',
      'alex',
    );

    expect(listFieldNames(layout, 'alex')).toEqual(['name', 'requesterSignature']);
  });

  it('makes an assigned signature field required', () => {
    const form = buildLayout([buildField('signature', { type: 'signature' })]);

    expect(assignField(form, 'signature', 'dana').fields[0]?.required).toBe(true);
  });

  it('turns an unassigned Date signed field back into text', () => {
    const form = buildLayout([
      buildField('date', { type: 'date', dateFormat: 'yyyyMMdd', signerId: 'dana' }),
    ]);

    expect(assignField(form, 'date', null).fields).toEqual([buildField('date')]);
  });

  it('ignores a locked field', () => {
    const form = buildLayout([buildField('name', { isLocked: true })]);

    expect(assignField(form, 'name', 'dana')).toBe(form);
  });

  it('keeps the identity of the other fields', () => {
    expect(assignField(TWO_SECTION_FORM, 'remarks', 'dana').fields[0]).toBe(TWO_SECTION_FORM.fields[0]);
  });
});

describe('assignPageFields', () => {
  it('assigns the unassigned fields other than signatures', () => {
    const layout = assignPageFields(assignField(TWO_SECTION_FORM, 'decision', 'alex'), 0, 'dana');

    expect(listFieldNames(layout, 'dana')).toEqual(['name', 'remarks']);
  });

  it('leaves other pages unchanged', () => {
    expect(assignPageFields(TWO_SECTION_FORM, 1, 'dana')).toBe(TWO_SECTION_FORM);
  });
});

describe('canServeAs', () => {
  it.each([
    ['an unassigned text field', {}, true],
    ['a text field of the same signer', { signerId: 'dana' }, true],
    ['a text field of another signer', { signerId: 'alex' }, false],
    ['a multiline field', { isMultiline: true }, false],
    ['a placed field', { isNew: true }, false],
  ])('decides whether a Date signed field can use %s', (_description, overrides, expected) => {
    expect(canServeAs(buildField('field', overrides), 'date', 'dana')).toBe(expected);
  });
});

describe('assignFieldAs', () => {
  it('makes a text field the Date signed field of the signer', () => {
    const layout = assignFieldAs(buildLayout([buildField('date')]), 'date', 'date', 'dana');

    expect(layout.fields).toMatchObject([{ type: 'date', signerId: 'dana' }]);
  });
});
