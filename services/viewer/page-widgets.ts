import type { FormWidget, PageGeometry } from '@/core/pdf/document.type';
import {
  type DisplayRect,
  getPageGeometry,
  sortInReadingOrder,
  toDisplayRect,
} from '@/core/pdf/page-geometry';
import type { FieldRecord } from '@/types/package-content.type';

export interface PageWidget {
  key: string;
  field: FieldRecord;
  widget: FormWidget;
  rect: DisplayRect;
}

/** Returns the widgets of `fields` that are on one page, in reading order. */
export function listPageWidgets(
  fields: readonly FieldRecord[],
  pages: readonly PageGeometry[],
  pageIndex: number,
): PageWidget[] {
  const page = getPageGeometry(pages, pageIndex);
  const pageWidgets = fields.flatMap((field) =>
    field.widgets
      .filter((widget) => widget.pageIndex === pageIndex)
      .map((widget, index) => ({
        key: `${index}:${field.name}`,
        field,
        widget,
        rect: toDisplayRect(page, widget.rect),
      })),
  );
  return sortInReadingOrder(pages, pageWidgets, ({ widget }) => widget);
}
