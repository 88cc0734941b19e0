import { createStandardFont } from '@/core/pdf/fonts/standard-font';

import { layOutSignature, type SignatureLayout } from './signature-layout';

const font = createStandardFont('sans');
const captionLines = ['Digitally signed by', 'KIM.ALEX.J.1234567890', '2027-01-09 12:00 +00:00'] as const;

function layOutInBox(width: number, height: number): SignatureLayout {
  return layOutSignature({ box: { x: 0, y: 0, width, height }, markAspectRatio: 3, captionLines, font });
}

describe('layOutSignature', () => {
  it('puts the caption beside the handwriting in a wide box', () => {
    const { markBox, caption } = layOutInBox(200, 36);

    expect(caption.runs[0]?.x).toBeGreaterThan(markBox.x + markBox.width);
  });

  it('puts the caption below the handwriting in a tall box', () => {
    const { markBox, caption } = layOutInBox(120, 100);

    expect(caption.runs[0]?.y).toBeLessThan(markBox.y);
  });

  it('joins the caption into one line in a very thin box', () => {
    expect(layOutInBox(300, 8).caption.runs).toHaveLength(1);
  });

  it.each([
    [300, 8],
    [90, 20],
    [200, 36],
    [120, 100],
    [30, 200],
  ])('keeps the caption inside a box of %d × %d', (width, height) => {
    const { fontSize, runs } = layOutInBox(width, height).caption;

    for (const { text, x, y } of runs) {
      expect(x + font.measureText(text) * fontSize).toBeLessThan(width + 0.01);
      expect(y).toBeGreaterThan(0);
      expect(y + 0.75 * fontSize).toBeLessThan(height);
    }
  });
});
