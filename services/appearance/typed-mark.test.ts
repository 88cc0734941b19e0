import { readNodeFont } from '@/dev/fakes/node-fonts';
import { TYPED_STYLES } from '@/types/signature-appearance.type';

import { createTypedMark, findMissingCharacters, loadStyleFont } from './typed-mark';

/** A control point can lie outside the outline, so only the last pair of each command is matched. */
const END_POINT_PATTERN = /(-?\d+) (-?\d+)(?=[MLQCZ])/g;

describe.each(TYPED_STYLES)('the typed style %s', (style) => {
  const fontPromise = loadStyleFont({ readFont: readNodeFont }, style);

  it.each(['Linh Nguyễn', 'Ярослав Коваль', 'Łukasz O’Brien-Żak'])(
    'keeps the outline of %s inside the mark',
    async (name) => {
      const mark = createTypedMark(await fontPromise, name);

      const { pathData = '', width = 0, height = 0 } = mark ?? {};
      const points = Array.from(pathData.matchAll(END_POINT_PATTERN), ([, x, y]) => ({
        x: Number(x),
        y: Number(y),
      }));
      expect(points.length).toBeGreaterThan(name.length);
      expect(points.filter(({ x, y }) => x < 0 || y < 0 || x > width || y > height)).toEqual([]);
    },
  );

  it('writes decomposed accents like composed ones', async () => {
    const font = await fontPromise;

    expect(createTypedMark(font, 'Nguyễn'.normalize('NFD'))).toEqual(createTypedMark(font, 'Nguyễn'));
  });

  it('names each missing character once', async () => {
    expect(findMissingCharacters(await fontPromise, '李 Li 李')).toEqual(['李']);
  });

  it.each(['  ', 'Li 李'])('returns no mark for "%s"', async (text) => {
    expect(createTypedMark(await fontPromise, text)).toBeNull();
  });
});
