import type { FieldType, PlaceableFieldType } from '@/core/package/manifest.schema';
import type { PageGeometry } from '@/core/pdf/document.type';
import { getDisplaySize, getPageGeometry, type Size, toDisplayRect } from '@/core/pdf/page-geometry';
import type { FieldRecord } from '@/types/package-content.type';

import type { SizeLimits } from './rect-dragging';

const LETTER_WIDTH = 612;

/** In points, on a Letter page. */
const DEFAULT_SIZES: Record<PlaceableFieldType, Size> = {
  signature: { width: 220, height: 52 },
  initials: { width: 64, height: 36 },
  date: { width: 116, height: 26 },
  text: { width: 160, height: 26 },
  checkbox: { width: 18, height: 18 },
};

export function getSizeLimits(type: FieldType): SizeLimits {
  if (type === 'checkbox') return { minSize: { width: 8, height: 8 }, isSquare: true };
  // A signer cannot shorten a date or a signature's caption, so their boxes must always hold them.
  const width = type === 'date' || type === 'signature' ? 60 : 20;
  return { minSize: { width, height: 12 }, isSquare: false };
}

/** Repeats the size of the last field of this type that was placed. The first grows with a large page. */
export function getInitialSize(
  fields: readonly FieldRecord[],
  pages: readonly PageGeometry[],
  pageIndex: number,
  type: PlaceableFieldType,
): Size {
  const lastWidget = fields.filter((field) => field.isNew && field.type === type).at(-1)?.widgets[0];
  if (lastWidget) {
    const { width, height } = toDisplayRect(getPageGeometry(pages, lastWidget.pageIndex), lastWidget.rect);
    return { width, height };
  }
  const pageSize = getDisplaySize(getPageGeometry(pages, pageIndex));
  const factor = Math.max(1, Math.min(pageSize.width, pageSize.height) / LETTER_WIDTH);
  return { width: DEFAULT_SIZES[type].width * factor, height: DEFAULT_SIZES[type].height * factor };
}
