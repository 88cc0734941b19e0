import { PdfError } from '@/core/pdf/pdf-error';

interface PredictorParameters {
  predictor: number;
  columnCount: number;
  bitsPerPixel: number;
}

/** ISO 32000-2 table 10. Larger values select PNG prediction. */
const NO_PREDICTOR = 1;
const TIFF_PREDICTOR = 2;
/** RFC 2083 section 6. */
const PNG_FILTER = { none: 0, sub: 1, up: 2, average: 3, paeth: 4 };

function predictPaeth(left: number, above: number, aboveLeft: number): number {
  const leftDistance = Math.abs(above - aboveLeft);
  const aboveDistance = Math.abs(left - aboveLeft);
  const aboveLeftDistance = Math.abs(left + above - 2 * aboveLeft);
  if (leftDistance <= aboveDistance && leftDistance <= aboveLeftDistance) return left;
  return aboveDistance <= aboveLeftDistance ? above : aboveLeft;
}

function predictByte(filter: number, left: number, above: number, aboveLeft: number): number {
  if (filter === PNG_FILTER.none) return 0;
  if (filter === PNG_FILTER.sub) return left;
  if (filter === PNG_FILTER.average) return (left + above) >> 1;
  if (filter === PNG_FILTER.paeth) return predictPaeth(left, above, aboveLeft);
  throw new PdfError('malformedPdf', `PNG filter type ${filter} is unknown`);
}

export function reversePrediction(input: Uint8Array, parameters: PredictorParameters): Uint8Array {
  const { predictor, columnCount, bitsPerPixel } = parameters;
  if (predictor <= NO_PREDICTOR) return input;
  const pixelSize = Math.ceil(bitsPerPixel / 8);
  const rowSize = Math.ceil((columnCount * bitsPerPixel) / 8);
  if (pixelSize < 1 || rowSize < 1) {
    throw new PdfError('malformedPdf', `predictor row size ${rowSize} is invalid`);
  }

  const output = new Uint8Array(input.length);
  let inputIndex = 0;
  let index = 0;
  while (inputIndex < input.length) {
    const filter = predictor === TIFF_PREDICTOR ? PNG_FILTER.sub : (input[inputIndex++] ?? 0);
    const secondPixelIndex = index + pixelSize;
    const rowEndIndex = index + Math.min(rowSize, input.length - inputIndex);
    for (; index < rowEndIndex; index++) {
      let prediction = output[index - rowSize] ?? 0;
      // Nearly every cross-reference stream uses the Up filter, so that case makes no call.
      if (filter !== PNG_FILTER.up) {
        const left = index < secondPixelIndex ? 0 : (output[index - pixelSize] ?? 0);
        const aboveLeft = index < secondPixelIndex ? 0 : (output[index - rowSize - pixelSize] ?? 0);
        prediction = predictByte(filter, left, prediction, aboveLeft);
      }
      output[index] = (input[inputIndex++] ?? 0) + prediction;
    }
  }
  return output.subarray(0, index);
}
