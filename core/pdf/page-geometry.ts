import type { PageGeometry, PdfRect } from './document.type';

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** A rectangle on the upright, cropped page: origin at the top left, y pointing down, in 1/72 inch. */
export type DisplayRect = Point & Size;

/** Only this much of a tall rectangle's top, in points, decides which row it belongs to. */
const MAX_ROW_HEIGHT = 24;

function scaleRect({ x, y, width, height }: DisplayRect, factor: number): DisplayRect {
  return { x: x * factor, y: y * factor, width: width * factor, height: height * factor };
}

export function getPageGeometry(pages: readonly PageGeometry[], pageIndex: number): PageGeometry {
  const page = pages[pageIndex];
  if (!page) throw new RangeError(`pageIndex ${pageIndex} is outside 0..${pages.length - 1}`);
  return page;
}

export function getDisplaySize(page: PageGeometry): Size {
  const { width, height } = toDisplayRect(page, page.cropBox);
  return { width, height };
}

export function toDisplayRect({ cropBox, rotation, userUnit }: PageGeometry, rect: PdfRect): DisplayRect {
  const { width, height } = rect;
  const left = rect.x - cropBox.x;
  const bottom = rect.y - cropBox.y;
  const right = cropBox.width - left - width;
  const top = cropBox.height - bottom - height;
  switch (rotation) {
    case 0:
      return scaleRect({ x: left, y: top, width, height }, userUnit);
    case 90:
      return scaleRect({ x: bottom, y: left, width: height, height: width }, userUnit);
    case 180:
      return scaleRect({ x: right, y: bottom, width, height }, userUnit);
    case 270:
      return scaleRect({ x: top, y: right, width: height, height: width }, userUnit);
  }
}

export function toPdfRect({ cropBox, rotation, userUnit }: PageGeometry, rect: DisplayRect): PdfRect {
  const { x, y, width, height } = scaleRect(rect, 1 / userUnit);
  const maxX = cropBox.x + cropBox.width;
  const maxY = cropBox.y + cropBox.height;
  switch (rotation) {
    case 0:
      return { x: cropBox.x + x, y: maxY - y - height, width, height };
    case 90:
      return { x: cropBox.x + y, y: cropBox.y + x, width: height, height: width };
    case 180:
      return { x: maxX - x - width, y: cropBox.y + y, width, height };
    case 270:
      return { x: maxX - y - height, y: maxY - x - width, width: height, height: width };
  }
}

/** `lowerRect` must not start above `upperRect`. */
function isSameRow(upperRect: DisplayRect, lowerRect: DisplayRect): boolean {
  const upperHeight = Math.min(upperRect.height, MAX_ROW_HEIGHT);
  const overlap = upperRect.y + upperHeight - lowerRect.y;
  return overlap > Math.min(upperHeight, lowerRect.height) / 2;
}

/**
 * Sorts by page, then by row from the top of the upright page, then from the left. Items without a
 * placement on one of `pages` come last.
 */
export function sortInReadingOrder<Item>(
  pages: readonly PageGeometry[],
  items: readonly Item[],
  getPlacement: (item: Item) => { pageIndex: number; rect: PdfRect } | undefined,
): Item[] {
  const entries: { item: Item; pageIndex: number; rect: DisplayRect; rowIndex: number }[] = [];
  const unplacedItems: Item[] = [];
  for (const item of items) {
    const placement = getPlacement(item);
    const page = placement && pages[placement.pageIndex];
    if (page) {
      entries.push({
        item,
        pageIndex: placement.pageIndex,
        rect: toDisplayRect(page, placement.rect),
        rowIndex: 0,
      });
    } else {
      unplacedItems.push(item);
    }
  }

  entries.sort((first, second) => first.pageIndex - second.pageIndex || first.rect.y - second.rect.y);
  let rowStart = entries[0];
  entries.forEach((entry, index) => {
    if (rowStart?.pageIndex === entry.pageIndex && isSameRow(rowStart.rect, entry.rect)) {
      entry.rowIndex = rowStart.rowIndex;
    } else {
      entry.rowIndex = index;
      rowStart = entry;
    }
  });

  entries.sort((first, second) => first.rowIndex - second.rowIndex || first.rect.x - second.rect.x);
  return [...entries.map(({ item }) => item), ...unplacedItems];
}
