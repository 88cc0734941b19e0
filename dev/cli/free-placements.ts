import type { DocumentInfo } from '@/core/package/package.type';
import type { PdfRect } from '@/core/pdf/document.type';
import { getDisplaySize, toPdfRect } from '@/core/pdf/page-geometry';

/** In points. A small page gets smaller boxes, so that its grid always has at least this many cells. */
const MAX_CELL_SIZE = { width: 188, height: 42 };
const MIN_GRID_SIZE = { columnCount: 2, rowCount: 4 };
const MARGIN_FRACTION = 0.035;
/** The share of a cell that its box covers in each direction. */
const BOX_FRACTION = 0.94;

function doRectsOverlap(first: PdfRect, second: PdfRect): boolean {
  const overlapsHorizontally = first.x < second.x + second.width && second.x < first.x + first.width;
  return overlapsHorizontally && first.y < second.y + second.height && second.y < first.y + first.height;
}

/** Returns a function that hands out boxes on page 1, from the bottom left. Those over existing fields come last. */
export function createPlacementAllocator({
  pages: [page],
  formFields,
}: DocumentInfo): () => { pageIndex: number; rect: PdfRect } {
  if (!page) throw new RangeError('The document has no pages');
  const pageSize = getDisplaySize(page);
  const [left, bottom] = [pageSize.width * MARGIN_FRACTION, pageSize.height * (1 - MARGIN_FRACTION)];
  const [gridWidth, gridHeight] = [pageSize.width - 2 * left, 2 * bottom - pageSize.height];
  const columnCount = Math.max(MIN_GRID_SIZE.columnCount, Math.floor(gridWidth / MAX_CELL_SIZE.width));
  const rowCount = Math.max(MIN_GRID_SIZE.rowCount, Math.floor(gridHeight / MAX_CELL_SIZE.height));
  const cellWidth = Math.min(MAX_CELL_SIZE.width, gridWidth / columnCount);
  const cellHeight = Math.min(MAX_CELL_SIZE.height, gridHeight / rowCount);
  const rects = Array.from({ length: columnCount * rowCount }, (_, index) =>
    toPdfRect(page, {
      x: left + (index % columnCount) * cellWidth,
      y: bottom - (Math.floor(index / columnCount) + 1) * cellHeight,
      width: cellWidth * BOX_FRACTION,
      height: cellHeight * BOX_FRACTION,
    }),
  );

  const widgets = formFields.flatMap((field) => field.widgets).filter(({ pageIndex }) => pageIndex === 0);
  const isOccupied = (rect: PdfRect) => widgets.some((widget) => doRectsOverlap(widget.rect, rect));
  const orderedRects = [...rects.filter((rect) => !isOccupied(rect)), ...rects.filter(isOccupied)];
  let allocationCount = 0;
  return () => ({
    pageIndex: 0,
    rect: orderedRects[allocationCount++ % orderedRects.length] ?? page.cropBox,
  });
}
