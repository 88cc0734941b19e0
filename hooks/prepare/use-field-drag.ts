import { useEffect, useMemo, useState } from 'react';
import type { View } from 'react-native';
import { useAnimatedRef, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { PlaceableFieldType } from '@/core/package/manifest.schema';
import type { DisplayRect } from '@/core/pdf/page-geometry';
import type { PageDragHandler } from '@/hooks/viewer/use-viewer-gesture';
import { getSizeLimits } from '@/services/prepare/field-sizes';
import {
  type Corner,
  type DragBounds,
  type DragResult,
  findCornerAt,
  getHandleRect,
  moveRect,
  resizeRect,
  type SizeLimits,
} from '@/services/prepare/rect-dragging';
import { findNearestItem } from '@/services/viewer/rect-math';

import type { PrepareEditor } from './use-prepare-editor';

/** In screen points, so that zooming in allows finer placement. */
const SNAP_DISTANCE = 5;
/** A drag must start closer to a field than a tap, so that the page can be panned between fields. */
const MOVE_RADIUS_FRACTION = 0.7;

/** What the UI thread needs to know of a field that can move. */
interface MovableField {
  name: string;
  rect: DisplayRect;
  limits: SizeLimits;
}

export interface DragPreview extends DragResult {
  /** Null for a field that is being dragged from the palette. */
  fieldName: string | null;
  /** False from the drop until React has rendered the field at its new position. */
  isActive: boolean;
}

/** The state that the palette, the page and the fields share while a field is dragged on the UI thread. */
export function useFieldDrag({ pageWidgets, viewport }: PrepareEditor) {
  const { transform } = viewport;
  const { pageSize } = viewport.layout;
  const preview = useSharedValue<DragPreview | null>(null);
  const viewerRef = useAnimatedRef<View>();
  const [paletteType, setPaletteType] = useState<PlaceableFieldType | null>(null);

  const movableFields = useMemo(
    () =>
      pageWidgets
        .filter(({ field }) => field.isNew)
        .map(({ field, rect }): MovableField => ({
          name: field.name,
          rect,
          limits: getSizeLimits(field.type),
        })),
    [pageWidgets],
  );

  useEffect(() => {
    if (preview.get()?.isActive === false) preview.set(null);
  }, [movableFields, paletteType, preview]);

  function getDragBounds(draggedFieldName: string | null): DragBounds {
    'worklet';
    return {
      pageSize,
      otherRects: movableFields.filter(({ name }) => name !== draggedFieldName).map(({ rect }) => rect),
      snapDistance: SNAP_DISTANCE / transform.get().scale,
    };
  }

  return { preview, viewerRef, movableFields, getDragBounds, paletteType, setPaletteType };
}

export type FieldDrag = ReturnType<typeof useFieldDrag>;

/** Moves the field under the finger, or resizes the selected one by a corner handle. */
export function usePageDragHandler(
  editor: PrepareEditor,
  { preview, movableFields, getDragBounds }: FieldDrag,
): PageDragHandler {
  const { moveField, selectField } = editor;
  const { transform } = editor.viewport;
  const selectedField = movableFields.find(({ name }) => name === editor.selectedWidget?.field.name);
  const dragOrigin = useSharedValue<(MovableField & { corner: Corner | null }) | null>(null);

  return {
    beginDrag: ({ point, touchRadius }) => {
      'worklet';
      const corner = selectedField
        ? findCornerAt(getHandleRect(selectedField.rect, transform.get().scale), point, touchRadius)
        : null;
      const field = corner
        ? selectedField
        : findNearestItem(movableFields, point, touchRadius * MOVE_RADIUS_FRACTION);
      if (!field) return false;
      dragOrigin.set({ ...field, corner });
      scheduleOnRN(selectField, field.name);
      return true;
    },
    updateDrag: (offset) => {
      'worklet';
      const origin = dragOrigin.get();
      if (!origin) return;
      const { name, rect, corner, limits } = origin;
      const bounds = getDragBounds(name);
      const result = corner
        ? resizeRect(rect, corner, offset, limits, bounds)
        : moveRect(rect, offset, bounds);
      preview.set({ ...result, fieldName: name, isActive: true });
    },
    endDrag: (isCompleted) => {
      'worklet';
      const result = preview.get();
      if (!isCompleted || !result?.fieldName) {
        preview.set(null);
        return;
      }
      preview.set({ ...result, guideX: null, guideY: null, isActive: false });
      scheduleOnRN(moveField, result.fieldName, result.rect);
    },
  };
}
