import type { DocumentInfo } from '@/core/package/package.type';
import type { FormField, PdfRect } from '@/core/pdf/document.type';
import { getDisplaySize, toPdfRect } from '@/core/pdf/page-geometry';
import { hasArea, intersectRects } from '@/core/pdf/pdf-rect';

/** In points. A small page gets smaller boxes, so that its grid always has at least this many cells. */
const MAX_CELL_SIZE = { width: 188, height: 42 };
const MIN_GRID_SIZE = { columnCount: 2, rowCount: 4 };
const MARGIN_FRACTION = 0.035;
/** The share of a cell that its box covers in each direction. */
const BOX_FRACTION = 0.94;

/**
 * Returns a function that allocates boxes on page 1, from the bottom left: free ones first, then those over
 * empty fields, then those over values.
 */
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

  const overlapsAny = (fields: readonly FormField[], rect: PdfRect) =>
    fields
      .flatMap(({ widgets }) => widgets)
      .some((widget) => widget.pageIndex === 0 && hasArea(intersectRects(widget.rect, rect)));
  const filledFields = formFields.filter(({ value }) => value !== '');
  const orderedRects = [
    ...new Set(
      [formFields, filledFields, []].flatMap((fields) => rects.filter((rect) => !overlapsAny(fields, rect))),
    ),
  ];
  let allocationCount = 0;
  return () => ({
    pageIndex: 0,
    rect: orderedRects[allocationCount++ % orderedRects.length] ?? page.cropBox,
  });
}
