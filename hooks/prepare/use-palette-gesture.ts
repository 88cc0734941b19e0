import type { View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { measure, useAnimatedRef, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { PlaceableFieldType } from '@/core/package/manifest.schema';
import type { Point } from '@/core/pdf/page-geometry';
import { canPlaceField } from '@/services/prepare/document-restrictions';
import { getInitialSize } from '@/services/prepare/field-sizes';
import { moveRect } from '@/services/prepare/rect-dragging';
import { createCenteredRect, getDistanceToRect } from '@/services/viewer/rect-math';
import { toPagePoint } from '@/services/viewer/viewport-transform';

import type { FieldDrag } from './use-field-drag';
import type { PrepareEditor } from './use-prepare-editor';

/** Below a scroll view's threshold, so that a drag from the tablet's side panel does not scroll it. */
const MIN_DRAG_DISTANCE = 6;

/** Drags a new field from a palette item, to which `itemRef` must be attached, onto the page. */
export function usePaletteGesture(editor: PrepareEditor, drag: FieldDrag, type: PlaceableFieldType) {
  const { placeField, selectField } = editor;
  const { transform, pages, pageIndex } = editor.viewport;
  const { preview, viewerRef, getDragBounds, setPaletteType } = drag;
  const itemRef = useAnimatedRef<View>();
  const isOverPage = useSharedValue(false);
  const isDragging = useSharedValue(false);
  const isAllowed = canPlaceField(editor.content, type, editor.activeSigner.id);
  const fieldSize = getInitialSize(editor.layout.fields, pages, pageIndex, type);

  function updatePreview(itemPoint: Point) {
    'worklet';
    // Both frames come from `measure`, whose origin can differ from that of an event's absolute position.
    const item = measure(itemRef);
    const viewer = measure(viewerRef);
    if (!item || !viewer) return;

    const viewerPoint = {
      x: item.pageX + itemPoint.x - viewer.pageX,
      y: item.pageY + itemPoint.y - viewer.pageY,
    };
    const pagePoint = toPagePoint(transform.get(), viewerPoint);
    const bounds = getDragBounds(null);
    isOverPage.set(
      getDistanceToRect(viewerPoint, { x: 0, y: 0, width: viewer.width, height: viewer.height }) === 0 &&
        getDistanceToRect(pagePoint, { x: 0, y: 0, ...bounds.pageSize }) === 0,
    );

    const rect = createCenteredRect(pagePoint, fieldSize);
    const result = isOverPage.get()
      ? moveRect(rect, { x: 0, y: 0 }, bounds)
      : { rect, guideX: null, guideY: null };
    preview.set({ ...result, fieldName: null, isActive: true });
  }

  const gesture = Gesture.Pan()
    .enabled(isAllowed)
    .minDistance(MIN_DRAG_DISTANCE)
    .maxPointers(1)
    .onStart((event) => {
      isDragging.set(true);
      scheduleOnRN(setPaletteType, type);
      scheduleOnRN(selectField, null);
      updatePreview(event);
    })
    .onUpdate((event) => {
      updatePreview(event);
    })
    .onEnd((_event, isCompleted) => {
      const result = preview.get();
      if (isCompleted && result && isOverPage.get()) {
        preview.set({ ...result, guideX: null, guideY: null, isActive: false });
        scheduleOnRN(placeField, type, result.rect);
      } else {
        preview.set(null);
      }
      scheduleOnRN(setPaletteType, null);
      // The release that ends the drag must not also count as a press on the item.
      requestAnimationFrame(() => isDragging.set(false));
    });

  return { gesture, itemRef, isAllowed, isDragging };
}
