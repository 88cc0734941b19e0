import type { FormWidget } from '@/core/pdf/document.type';
import { buildField, LETTER_PAGE } from '@/dev/testing/layout-builders';
import type { FieldRecord } from '@/types/package-content.type';

import {
  getFieldStep,
  getFocusRect,
  isFillableField,
  listFillableFields,
  searchFields,
} from './signing-fields';

function buildWidget(
  x: number,
  y: number,
  { pageIndex = 0, onValue = null }: Partial<FormWidget> = {},
): FormWidget {
  return { pageIndex, rect: { x, y, width: 20, height: 20 }, onValue };
}

const listNames = (fields: FieldRecord[]) => fields.map(({ name }) => name);

describe('isFillableField', () => {
  it.each<[string, Partial<FieldRecord>, boolean]>([
    ['an own signature field', { signerId: 'dana', type: 'signature' }, true],
    ['an unassigned text field', {}, true],
    ['an unassigned signature field', { type: 'signature' }, false],
    ['a field of another signer', { signerId: 'alex' }, false],
    ['a locked field', { isLocked: true }, false],
    ['an own Date signed field', { signerId: 'dana', type: 'date' }, false],
  ])('classifies %s', (_name, overrides, expectedResult) => {
    expect(isFillableField(buildField('field', overrides), 'dana')).toBe(expectedResult);
  });
});

it('lists own fields in reading order before unassigned ones', () => {
  const fields = [
    buildField('unassigned', { widgets: [buildWidget(50, 750)] }),
    buildField('secondPage', { signerId: 'dana', widgets: [buildWidget(50, 700, { pageIndex: 1 })] }),
    buildField('right', { signerId: 'dana', widgets: [buildWidget(300, 402)] }),
    buildField('left', { signerId: 'dana', widgets: [buildWidget(50, 400)] }),
  ];

  const fillableFields = listFillableFields({ fields, pages: [LETTER_PAGE, LETTER_PAGE] }, 'dana');

  expect(listNames(fillableFields)).toEqual(['left', 'right', 'secondPage', 'unassigned']);
});

describe('getFieldStep', () => {
  const firstField = buildField('first', { signerId: 'dana' });
  const lastField = buildField('last', { signerId: 'dana' });
  const unassignedField = buildField('unassigned');
  const fields = [firstField, lastField, unassignedField];

  it('ends at the last own field', () => {
    expect(getFieldStep(fields, lastField)).toEqual({
      position: 2,
      count: 2,
      previousField: firstField,
      nextField: undefined,
    });
  });

  it('leads from the last unassigned field to the first own one', () => {
    expect(getFieldStep(fields, unassignedField).nextField).toBe(firstField);
  });
});

it('zooms to all buttons of a choice on the same page', () => {
  const widget = buildWidget(100, 500, { onValue: 'A' });
  const widgets = [
    widget,
    buildWidget(200, 470, { onValue: 'B' }),
    buildWidget(0, 0, { pageIndex: 1, onValue: 'C' }),
  ];

  expect(getFocusRect(buildField('choice', { widgets }), widget)).toEqual({
    x: 100,
    y: 470,
    width: 120,
    height: 50,
  });
});

it('searches labels for every word, ignoring order, case and apostrophes', () => {
  const fields = [buildField('Supervisor’s name'), buildField('Supervisor’s phone'), buildField('Phone')];

  expect(listNames(searchFields(fields, " PHONE supervisor's "))).toEqual(['Supervisor’s phone']);
});
