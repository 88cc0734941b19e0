import { PDFContext } from 'pdf-lib';

import { ObjectParser } from './object-parser';
import { ObjectReader } from './object-reader';
import { MAX_OBJECT_ELEMENT_COUNT, WorkBudget } from './read-limits';

function parseText(text: string) {
  const parser = new ObjectParser(text, PDFContext.create());
  const object = parser.parseObject();
  return { object, isConforming: parser.isConforming, serialized: object.toString().replace(/\s+/g, ' ') };
}

describe('ObjectParser', () => {
  it('distinguishes references from consecutive numbers', () => {
    expect(parseText('[1 2 3 0 R -.5 +4. true null]').serialized).toBe('[ 1 2 3 0 R -0.5 4 true null ]');
  });

  it('needs no white space around delimiters and skips comments', () => {
    expect(parseText('<</A<</B[1 0 R/C]>>%note >>\n/D(x)>>')).toMatchObject({
      serialized: '<< /A << /B [ 1 0 R /C ] >> /D (x) >>',
      isConforming: true,
    });
  });

  it.each([
    ['a name with lower-case escapes', '/A#2cB#232C', 'A,B#2C'],
    ['nested and escaped parentheses', '(a (b) \\) \\\\ c)', 'a (b) ) \\ c'],
    ['a line continuation with CRLF', '(ab\\\r\ncd)', 'abcd'],
    ['octal escapes', '(\\101\\7x\\0601)', 'A\x07x01'],
    ['hexadecimal with white space and an odd length', '<41 42\n5>', 'ABP'],
    ['PDFDocEncoding', '<95756B61737A>', 'Łukasz'],
    ['UTF-16', '<FEFF042FD83DDE00>', 'Я😀'],
    ['UTF-8', '<EFBBBFE1BB85>', 'ễ'],
  ])('decodes %s', (_description, source, expectedText) => {
    expect(new ObjectReader(new WorkBudget()).resolveText(parseText(source).object)).toBe(expectedText);
  });

  it.each([
    ['a key without a value', '<< /A 1 /B >>'],
    ['a key that is not a name', '<< junk /A 1 >>'],
    ['a key with two values', '<< /A 2 /A 1 >>'],
    ['a malformed number', '<< /A 1.0-5 >>'],
    ['an unclosed dictionary', '<< /A 1 endobj'],
  ])('recovers from %s and reports it', (_description, source) => {
    expect(parseText(source)).toMatchObject({ serialized: '<< /A 1 >>', isConforming: false });
  });

  it('refuses a reference that a comment splits', () => {
    expect(() => parseText('[5 %\n0 R]')).toThrow('indirect reference is malformed');
  });

  it('refuses an object with too many elements', () => {
    expect(() => parseText(`[${'0 '.repeat(MAX_OBJECT_ELEMENT_COUNT)}]`)).toThrow('elements');
  });

  it('refuses excessive nesting', () => {
    expect(() => parseText('['.repeat(100_000))).toThrow('nesting depth');
  });
});
