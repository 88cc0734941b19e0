import { decodeLatin1 } from '@/core/pdf/reader/latin1';
import {
  buildForm,
  fillAndSignForm,
  findFormField,
  readAppearance,
  readFieldEntry,
} from '@/dev/testing/filled-form';
import { getField, openEditor } from '@/dev/testing/pdf-edits';
import { formatPage, formatWidget } from '@/dev/testing/raw-pdf';

const DROPDOWN_ENTRIES = '/FT /Ch /Ff 131072 /Opt [[(A) (Army)] [(N) (Navy)]] /V (A) /I [0]';

function fillSingleField(entries: string, value: string): Promise<Uint8Array> {
  return fillAndSignForm(buildForm([`/T (a) ${entries}`]), { a: value });
}

describe('filling a text field', () => {
  it.each(['Nguyễn', 'Łukasz', 'Ярослав', 'a (b) \\ c', ') Tj /V (', '“€5” — café'])(
    'stores %s',
    async (value) => {
      expect(findFormField(await fillSingleField('/FT /Tx', value), 'a')?.value).toBe(value);
    },
  );

  it.each([
    ['decomposed accents', 'Nguye\u0302\u0303n', 'Nguyễn'],
    ['direction marks', '\u202a555-0100\u202c', '555-0100'],
    ['tabs and line breaks', 'a\tb\r\nc\n', 'a b c'],
  ])('normalizes %s', async (_kind, value, expected) => {
    expect(findFormField(await fillSingleField('/FT /Tx', value), 'a')?.value).toBe(expected);
  });

  it.each([
    ['café', false],
    ['Łukasz', true],
  ])('embeds a font for %s: %s', async (value, expected) => {
    expect(decodeLatin1(await fillSingleField('/FT /Tx', value)).includes('/FontFile2')).toBe(expected);
  });

  it('uses the size and color of /DA', async () => {
    const bytes = await fillSingleField('/FT /Tx /DA (0 0 1 rg/Helv 8 Tf)', 'x');

    expect(readAppearance(bytes, 'a').operators).toContain(' 8 Tf 0 0 1 rg');
  });

  it('uses the standard font that resembles the one in /DA', async () => {
    expect(decodeLatin1(await fillSingleField('/FT /Tx /DA (/CourierNew 8 Tf)', 'x'))).toContain(
      '/BaseFont /Courier',
    );
  });

  it('aligns text by /Q', async () => {
    const bytes = await fillSingleField('/FT /Tx /Q 2 /DA (/Cour 10 Tf)', 'x');

    expect(readAppearance(bytes, 'a').operators).toContain('1 0 0 1 192 ');
  });

  it('rotates the appearance by /MK /R', async () => {
    expect(readAppearance(await fillSingleField('/FT /Tx /MK << /R 180 >>', 'x'), 'a').matrix).toEqual([
      -1, 0, 0, -1, 200, 30,
    ]);
  });

  it('draws the declared border', async () => {
    const bytes = await fillSingleField('/FT /Tx /MK << /BC [1 0 0] >> /BS << /W 2 >>', 'x');

    expect(readAppearance(bytes, 'a').operators).toMatch(/1 0 0 RG 2 w\s+1 1 198 28 re S/);
  });

  it('shows each line of a multiline value', async () => {
    expect(readAppearance(await fillSingleField('/FT /Tx /Ff 4096', 'one\r\ntwo'), 'a').textRuns).toEqual([
      'one',
      'two',
    ]);
  });

  it('shows one character in each cell of a comb', async () => {
    expect(
      readAppearance(await fillSingleField('/FT /Tx /Ff 16777216 /MaxLen 4', '12'), 'a').textRuns,
    ).toEqual(['1', '2']);
  });

  it('removes a rich text value, which viewers would show instead', async () => {
    expect(
      readFieldEntry(await fillSingleField('/FT /Tx /RV (<p>old</p>)', 'new'), 'a', 'RV'),
    ).toBeUndefined();
  });
});

describe('filling a dropdown', () => {
  it('shows the label of the option', async () => {
    expect(readAppearance(await fillSingleField(DROPDOWN_ENTRIES, 'N'), 'a').textRuns).toEqual(['Navy']);
  });

  it('updates the selected index', async () => {
    expect(readFieldEntry(await fillSingleField(DROPDOWN_ENTRIES, 'N'), 'a', 'I')).toBe('[ 1 ]');
  });
});

describe('filling a button', () => {
  it("turns a checkbox on by the form's own state name", async () => {
    const bytes = await fillSingleField('/FT /Btn /AP << /N << /A#2cB 4 0 R >> >>', 'A,B');

    expect(readFieldEntry(bytes, 'a', 'AS')).toBe('/A,B');
  });

  it('draws a check mark for a checkbox that has no appearance', async () => {
    expect(readAppearance(await fillSingleField('/FT /Btn', 'Yes'), 'a').operators).toMatch(/ l S/);
  });

  it('turns the other radio buttons off', async () => {
    const form = buildForm([''], '', {
      3: formatPage('/Annots [20 0 R 21 0 R 11 0 R 12 0 R]'),
      10: '<< /T (a) /FT /Btn /Ff 32768 /V /X /Kids [20 0 R 21 0 R] >>',
      20: formatWidget('/Parent 10 0 R /AS /X /AP << /N << /X 4 0 R >> >>'),
      21: formatWidget('/Parent 10 0 R /AS /Off /AP << /N << /Y 4 0 R >> >>'),
    });

    const editor = openEditor(await fillAndSignForm(form, { a: 'Y' }));

    const states = getField(editor, 'a').widgets.map(({ dictionary }) =>
      editor.reader.getName(dictionary, 'AS'),
    );
    expect(states).toEqual(['Off', 'Y']);
  });
});
