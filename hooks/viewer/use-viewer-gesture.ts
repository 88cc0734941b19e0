import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@/core/pdf/page-geometry';
import {
  clampTransform,
  getFitScale,
  toPagePoint,
  translateTransform,
  type ViewportTransform,
  zoomTransform,
} from '@/services/viewer/viewport-transform';

import { type Viewport, VIEWPORT_ANIMATION } from './use-viewport';

/** Half of a 44 pt touch target. */
const TOUCH_RADIUS = 22;
const MIN_PAN_DISTANCE = 6;
/** A released pan continues as far as its velocity would carry it in this time. */
const MOMENTUM_SECONDS = 0.12;
const MIN_SWIPE_DISTANCE = 72;
/** Momentum alone must not turn the page: the finger itself has to pull it this far past its edge. */
const MIN_SWIPE_OVERSCROLL = 24;
const DOUBLE_TAP_INTERVAL_MS = 300;
const DOUBLE_TAP_MAX_DISTANCE = 20;
const DOUBLE_TAP_ZOOM_FACTOR = 2.5;
/** Above this multiple of the fit scale, a double tap zooms out. */
const ZOOMED_IN_FACTOR = 1.1;

/** A touch on the upright page. Both members are in page points. */
export interface PageTouch {
  point: Point;
  touchRadius: number;
}

/** Takes over one-finger drags from the viewer. Every member must be a worklet. */
export interface PageDragHandler {
  /** Returns whether it handles the drag that begins at `touch`. Otherwise the drag pans the page. */
  beginDrag: (touch: PageTouch) => boolean;
  /** `offset` is measured from where the drag began, in page points. */
  updateDrag: (offset: Point) => void;
  endDrag: (isCompleted: boolean) => void;
}

function usePanAndPinch(viewport: Viewport, dragHandler: PageDragHandler | undefined) {
  const { layout, pageIndex, transform, setTransform, showPage } = viewport;
  const pageCount = viewport.pages.length;
  const startPoint = useSharedValue<Point>({ x: 0, y: 0 });
  const mode = useSharedValue<'pan' | 'pinch' | 'drag'>('pan');

  function finishPan(velocity: Point) {
    'worklet';
    const current = transform.get();
    const projected = translateTransform(current, {
      x: velocity.x * MOMENTUM_SECONDS,
      y: velocity.y * MOMENTUM_SECONDS,
    });
    const target = clampTransform(layout, projected);
    const overscroll = current.x - clampTransform(layout, current).x;
    const direction = Math.sign(overscroll);
    const nextPageIndex = pageIndex - direction;
    const isSwipe =
      mode.get() === 'pan' &&
      Math.abs(overscroll) > MIN_SWIPE_OVERSCROLL &&
      (projected.x - target.x) * direction > MIN_SWIPE_DISTANCE;

    if (isSwipe && nextPageIndex >= 0 && nextPageIndex < pageCount) {
      scheduleOnRN(showPage, nextPageIndex);
      return;
    }
    transform.set(withTiming({ ...target }, VIEWPORT_ANIMATION));
    scheduleOnRN(setTransform, target);
  }

  const pan = Gesture.Pan()
    .minDistance(MIN_PAN_DISTANCE)
    .averageTouches(true)
    .onBegin((event) => {
      mode.set('pan');
      startPoint.set(toPagePoint(transform.get(), event));
    })
    .onStart((event) => {
      const touch = { point: startPoint.get(), touchRadius: TOUCH_RADIUS / transform.get().scale };
      if (event.numberOfPointers === 1 && mode.get() === 'pan' && dragHandler?.beginDrag(touch))
        mode.set('drag');
    })
    .onChange((event) => {
      if (mode.get() === 'drag') {
        const { x, y } = toPagePoint(transform.get(), event);
        dragHandler?.updateDrag({ x: x - startPoint.get().x, y: y - startPoint.get().y });
        return;
      }
      // One finger can pull the page past its sides, which is how a swipe begins, but not past its ends.
      const moved = translateTransform(transform.get(), { x: event.changeX, y: event.changeY });
      transform.set(mode.get() === 'pan' ? { ...moved, y: clampTransform(layout, moved).y } : moved);
    })
    .onEnd((event, isCompleted) => {
      if (mode.get() === 'drag') dragHandler?.endDrag(isCompleted);
      else finishPan(mode.get() === 'pan' ? { x: event.velocityX, y: event.velocityY } : { x: 0, y: 0 });
    });

  const pinch = Gesture.Pinch()
    .onStart(() => {
      if (mode.get() === 'drag') dragHandler?.endDrag(false);
      mode.set('pinch');
    })
    .onChange((event) => {
      transform.set(
        zoomTransform(layout, transform.get(), event.scaleChange, { x: event.focalX, y: event.focalY }),
      );
    })
    .onEnd(() => {
      finishPan({ x: 0, y: 0 });
    });

  return Gesture.Simultaneous(pan, pinch);
}

export interface ViewerGestureOptions {
  /** Called at once for a single tap, and for the first tap of a double tap. */
  onTap?: (touch: PageTouch) => void;
  /** Called once it is clear that no second tap follows: for an action that would prevent a double tap. */
  onSingleTap?: (touch: PageTouch) => void;
  dragHandler?: PageDragHandler;
  /** Turn it off where quick taps on neighboring fields must each count. Only `onTap` is called then. */
  isDoubleTapEnabled?: boolean;
}

/** Counts taps itself, because a two-tap gesture would delay every single tap until it had failed. */
function useTap(viewport: Viewport, { onTap, onSingleTap, isDoubleTapEnabled = true }: ViewerGestureOptions) {
  const { layout, pageIndex, transform, setTransform, showPage } = viewport;
  const pendingTap = useSharedValue<(Point & { transform: ViewportTransform }) | null>(null);
  const tapCount = useSharedValue(0);

  /** `initialTransform` precedes the first tap, whose `onTap` may already have begun to zoom. */
  function toggleZoom(initialTransform: ViewportTransform, viewportPoint: Point) {
    'worklet';
    if (initialTransform.scale > getFitScale(layout) * ZOOMED_IN_FACTOR) {
      scheduleOnRN(showPage, pageIndex);
    } else {
      scheduleOnRN(
        setTransform,
        zoomTransform(layout, initialTransform, DOUBLE_TAP_ZOOM_FACTOR, viewportPoint),
      );
    }
  }

  return Gesture.Tap()
    .maxDistance(DOUBLE_TAP_MAX_DISTANCE)
    .onEnd(({ x, y }, isCompleted) => {
      if (!isCompleted) return;
      const firstTap = pendingTap.get();
      if (firstTap && Math.hypot(x - firstTap.x, y - firstTap.y) < DOUBLE_TAP_MAX_DISTANCE) {
        pendingTap.set(null);
        toggleZoom(firstTap.transform, { x, y });
        return;
      }

      const touch = {
        point: toPagePoint(transform.get(), { x, y }),
        touchRadius: TOUCH_RADIUS / transform.get().scale,
      };
      if (onTap) scheduleOnRN(onTap, touch);
      if (!isDoubleTapEnabled) return;

      const tapNumber = tapCount.get() + 1;
      tapCount.set(tapNumber);
      pendingTap.set({ x, y, transform: { ...transform.get() } });
      setTimeout(() => {
        if (!pendingTap.get() || tapCount.get() !== tapNumber) return;
        pendingTap.set(null);
        if (onSingleTap) scheduleOnRN(onSingleTap, touch);
      }, DOUBLE_TAP_INTERVAL_MS);
    });
}

/**
 * One gesture for the whole viewer, which finds its targets by coordinates. Fields need no handlers of
 * their own, so hundreds cost nothing, and Android cannot clip a touch that falls outside a small view.
 */
export function useViewerGesture(viewport: Viewport, options: ViewerGestureOptions) {
  return Gesture.Race(usePanAndPinch(viewport, options.dragHandler), useTap(viewport, options));
}
