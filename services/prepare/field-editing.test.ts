import { buildField, buildLayout } from '@/dev/testing/layout-builders';

import { addFields, findChangedPageIndexes, withDateSigned } from './field-editing';

describe('withDateSigned', () => {
  it.each([
    ['12. DATE (YYYYMMDD)', null, 'yyyyMMdd'],
    ['Date (mm/dd/yyyy)', null, 'MM/dd/yyyy'],
    ['Date', 8, 'yyyyMMdd'],
    ['Date', null, 'yyyy-MM-dd'],
  ])('chooses the format for label %p and maxLength %p', (label, maxLength, expectedFormat) => {
    expect(withDateSigned(buildField('date', { label, maxLength }), true).dateFormat).toBe(expectedFormat);
  });
});

describe('findChangedPageIndexes', () => {
  it('returns only the page of an added field', () => {
    const layout = buildLayout([buildField('name')]);
    const widgets = [{ pageIndex: 3, rect: { x: 0, y: 0, width: 10, height: 10 }, onValue: null }];

    expect(findChangedPageIndexes(layout, addFields(layout, [buildField('added', { widgets })]))).toEqual([
      3,
    ]);
  });
});
