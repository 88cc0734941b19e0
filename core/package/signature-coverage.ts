import type { FormWidget } from '@/core/pdf/document.type';
import { readFieldValue } from '@/core/pdf/form/field-value';
import { readVisibleWidgets } from '@/core/pdf/form/form-fields';
import { getArea, hasArea, insetRect, intersectRects } from '@/core/pdf/pdf-rect';

import type { DocumentSnapshot } from './document-snapshot';

const MAX_PAGE_FRACTION = 0.25;
/** Four by two inches, in square points. A box of this area is permitted on a page of any size. */
const ALWAYS_PERMITTED_AREA = 288 * 144;
/** Boxes are placed by hand, so one may overlap this share of a field's shorter side. */
const FIELD_MARGIN_FRACTION = 0.25;

type Placement = Pick<FormWidget, 'pageIndex' | 'rect'>;

function coversPage({ pages }: DocumentSnapshot, placements: readonly Placement[]): boolean {
  return pages.some(({ geometry }, pageIndex) => {
    const coveredArea = placements
      .filter((placement) => placement.pageIndex === pageIndex)
      .reduce((area, { rect }) => area + getArea(rect), 0);
    return coveredArea > Math.max(ALWAYS_PERMITTED_AREA, getArea(geometry.cropBox) * MAX_PAGE_FRACTION);
  });
}

function coversLockedValue(
  { revision, fields, restrictions }: DocumentSnapshot,
  placements: readonly Placement[],
): boolean {
  return fields
    .filter((field) => restrictions.isFieldLocked(field) && readFieldValue(revision, field) !== '')
    .flatMap((field) => readVisibleWidgets(revision, field))
    .some(({ pageIndex, rect }) => {
      const valueRect = insetRect(rect, Math.min(rect.width, rect.height) * FIELD_MARGIN_FRACTION);
      return placements.some(
        (placement) =>
          placement.pageIndex === pageIndex && hasArea(intersectRects(placement.rect, valueRect)),
      );
    });
}

/**
 * A signature's appearance can be any drawing. Returns whether one at `placements` could replace a page
 * of the signed document, or a value that a signer locked.
 */
export function coversSignedContent(document: DocumentSnapshot, placements: readonly Placement[]): boolean {
  return coversPage(document, placements) || coversLockedValue(document, placements);
}
