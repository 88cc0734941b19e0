import {
  layOutCombText,
  layOutUnwrappedText,
  layOutWrappedText,
  type TextLayoutRequest,
} from './text-layout';

/** Every character is half an em wide, so 20 fit on a line at the largest size. */
function createRequest(text: string, overrides: Partial<TextLayoutRequest> = {}): TextLayoutRequest {
  const font = { measureText: (line: string) => line.length / 2 };
  const box = { x: 0, y: 0, width: 100, height: 40 };
  return { text, font, box, maxFontSize: 10, minFontSize: 4, alignment: 'left', ...overrides };
}

function wrapText(text: string): string[] | undefined {
  return layOutWrappedText(createRequest(text))?.runs.map((run) => run.text);
}

describe('layOutUnwrappedText', () => {
  it.each([
    ['left', 0],
    ['center', 40],
    ['right', 80],
  ] as const)('aligns text %s', (alignment, expectedX) => {
    expect(layOutUnwrappedText(createRequest('abcd', { alignment }))?.runs[0]?.x).toBe(expectedX);
  });

  it('shrinks text to the width of the box', () => {
    expect(layOutUnwrappedText(createRequest('x'.repeat(40)))?.fontSize).toBe(5);
  });

  it('shrinks text to the height of the box', () => {
    const box = { x: 0, y: 0, width: 100, height: 6.9 };

    expect(layOutUnwrappedText(createRequest('x', { box }))?.fontSize).toBeCloseTo(6);
  });

  it('returns null when the smallest size is too wide', () => {
    expect(layOutUnwrappedText(createRequest('x'.repeat(51)))).toBeNull();
  });
});

describe('layOutWrappedText', () => {
  it('breaks lines between words', () => {
    expect(wrapText('access is needed for unit records')).toEqual(['access is needed for', 'unit records']);
  });

  it('breaks a word that is longer than a line', () => {
    expect(wrapText(`a ${'x'.repeat(25)}`)).toEqual(['a', 'x'.repeat(20), 'xxxxx']);
  });

  it('keeps blank lines', () => {
    expect(wrapText('a\n\nb')).toEqual(['a', '', 'b']);
  });

  it('shrinks text until its last line is inside the box', () => {
    const layout = layOutWrappedText(createRequest('1\n2\n3\n4\n5'));

    expect(layout?.fontSize).toBeLessThan(7);
    expect(layout?.runs[4]?.y).toBeGreaterThan(0);
  });

  it('returns null when the smallest size is too tall', () => {
    expect(layOutWrappedText(createRequest('x\n'.repeat(10)))).toBeNull();
  });
});

describe('layOutCombText', () => {
  it('centers each character in its cell', () => {
    expect(layOutCombText(createRequest('12'), 4)?.runs.map(({ x }) => x)).toEqual([10, 35]);
  });

  it('fills the last cells when aligned right', () => {
    expect(layOutCombText(createRequest('1', { alignment: 'right' }), 4)?.runs[0]?.x).toBe(85);
  });

  it('returns null for more characters than cells', () => {
    expect(layOutCombText(createRequest('12345'), 4)).toBeNull();
  });
});
