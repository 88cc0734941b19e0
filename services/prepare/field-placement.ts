import { DEFAULT_DATE_FORMAT } from '@/core/package/date-format';
import { CHECKED_VALUE, type PlaceableFieldType } from '@/core/package/manifest.schema';
import type { PageGeometry } from '@/core/pdf/document.type';
import { MIN_MULTILINE_HEIGHT } from '@/core/pdf/filling/field-creation';
import {
  type DisplayRect,
  getDisplaySize,
  getPageGeometry,
  toDisplayRect,
  toPdfRect,
} from '@/core/pdf/page-geometry';
import { clampNumber } from '@/services/viewer/rect-math';
import type { FieldRecord } from '@/types/package-content.type';

/** The space between a field and its duplicate, in points. */
const DUPLICATE_GAP = 8;

export interface Placement {
  pageIndex: number;
  rect: DisplayRect;
}

export interface PlacementContext {
  pages: readonly PageGeometry[];
  generateId: () => string;
}

function generateFieldName({ generateId }: PlacementContext): string {
  return `cachet-${generateId()}`;
}

export function getPlacement(
  pages: readonly PageGeometry[],
  { name, widgets: [widget] }: FieldRecord,
): Placement {
  if (!widget) throw new RangeError(`Field ${name} has no widget`);
  return {
    pageIndex: widget.pageIndex,
    rect: toDisplayRect(getPageGeometry(pages, widget.pageIndex), widget.rect),
  };
}

/** Returns `field` at `placement`, moved or shrunk as far as needed to be on the page. */
export function withPlacement(
  pages: readonly PageGeometry[],
  field: FieldRecord,
  { pageIndex, rect }: Placement,
): FieldRecord {
  const page = getPageGeometry(pages, pageIndex);
  const pageSize = getDisplaySize(page);
  const width = Math.min(rect.width, pageSize.width);
  const height = Math.min(rect.height, pageSize.height);
  const x = clampNumber(rect.x, 0, pageSize.width - width);
  const y = clampNumber(rect.y, 0, pageSize.height - height);
  const onValue = field.type === 'checkbox' ? CHECKED_VALUE : null;
  return {
    ...field,
    isMultiline: field.type === 'text' && height > MIN_MULTILINE_HEIGHT,
    widgets: [{ pageIndex, rect: toPdfRect(page, { x, y, width, height }), onValue }],
  };
}

export function createField(
  context: PlacementContext,
  properties: { type: PlaceableFieldType; label: string; signerId: string },
  placement: Placement,
): FieldRecord {
  const field: FieldRecord = {
    ...properties,
    name: generateFieldName(context),
    required: properties.type !== 'checkbox',
    dateFormat: properties.type === 'date' ? DEFAULT_DATE_FORMAT : undefined,
    isNew: true,
    widgets: [],
    value: '',
    options: [],
    isLocked: false,
    isMultiline: false,
    maxLength: null,
    lockedFieldNames: [],
  };
  return withPlacement(context.pages, field, placement);
}

/** Returns a copy below `field`, or above it at the bottom of the page. */
export function createDuplicate(context: PlacementContext, field: FieldRecord): FieldRecord {
  const { pageIndex, rect } = getPlacement(context.pages, field);
  const pageHeight = getDisplaySize(getPageGeometry(context.pages, pageIndex)).height;
  const distance = rect.height + DUPLICATE_GAP;
  const y = rect.y + distance + rect.height <= pageHeight ? rect.y + distance : rect.y - distance;
  return withPlacement(
    context.pages,
    { ...field, name: generateFieldName(context) },
    { pageIndex, rect: { ...rect, y } },
  );
}

/** Keeps the distance to the nearer end of the page, so that a corner stays a corner on any page size. */
function convertOffset(
  offset: number,
  length: number,
  sourcePageLength: number,
  targetPageLength: number,
): number {
  return offset + length / 2 < sourcePageLength / 2 ? offset : offset + targetPageLength - sourcePageLength;
}

/** Returns a copy of `field` for each page on which its signer has no field of that type. */
export function createCopiesForOtherPages(
  context: PlacementContext,
  fields: readonly FieldRecord[],
  field: FieldRecord,
): FieldRecord[] {
  const { pages } = context;
  const source = getPlacement(pages, field);
  const sourceSize = getDisplaySize(getPageGeometry(pages, source.pageIndex));
  const coveredPageIndexes = new Set(
    fields
      .filter(({ type, signerId }) => type === field.type && signerId === field.signerId)
      .flatMap(({ widgets }) => widgets.map(({ pageIndex }) => pageIndex)),
  );

  return pages.flatMap((page, pageIndex) => {
    if (coveredPageIndexes.has(pageIndex)) return [];
    const { width, height } = getDisplaySize(page);
    const rect = {
      ...source.rect,
      x: convertOffset(source.rect.x, source.rect.width, sourceSize.width, width),
      y: convertOffset(source.rect.y, source.rect.height, sourceSize.height, height),
    };
    return [withPlacement(pages, { ...field, name: generateFieldName(context) }, { pageIndex, rect })];
  });
}
