import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import type { PageGeometry, PdfRect } from '@/core/pdf/document.type';
import { getDisplaySize, getPageGeometry, type Size, toDisplayRect } from '@/core/pdf/page-geometry';
import {
  clampTransform,
  getFitTransform,
  getFocusTransform,
  isSameTransform,
  translateTransform,
  type ViewportLayout,
  type ViewportTransform,
} from '@/services/viewer/viewport-transform';

export const VIEWPORT_ANIMATION = { duration: 280, easing: Easing.out(Easing.cubic) };

const PAGE_MARGIN = 14;
const CONTROLS_HEIGHT = 64;
/** A shorter viewport, as above a keyboard, gives all of its height to the page. */
const MIN_HEIGHT_WITH_CONTROLS = 200;
const MIN_CONTENT_LENGTH = 48;
const PAGE_SLIDE_DISTANCE = 64;

type ViewportTarget = { pageIndex: number } & (
  { kind: 'fit' } | { kind: 'rect'; rect: PdfRect } | { kind: 'transform'; transform: ViewportTransform }
);

/** The page that a `DocumentViewer` shows, and its pan and zoom. */
export interface Viewport {
  pages: readonly PageGeometry[];
  pageIndex: number;
  page: PageGeometry;
  /** Null until the viewer has been laid out. */
  size: Size | null;
  layout: ViewportLayout;
  hasControls: boolean;
  /** Follows gestures and animations on the UI thread. */
  transform: SharedValue<ViewportTransform>;
  /** The value of `transform` once its animation ends. */
  targetTransform: ViewportTransform;
  setSize: (size: Size) => void;
  setTransform: (transform: ViewportTransform) => void;
  /** Shows the whole page. Its identity is stable. */
  showPage: (pageIndex: number) => void;
  /** Keeps `rect` in view, also when the viewer is resized, until the user pans. Its identity is stable. */
  zoomToRect: (pageIndex: number, rect: PdfRect) => void;
}

function createLayout(page: PageGeometry, size: Size | null, hasControls: boolean): ViewportLayout {
  const bottomMargin = hasControls ? CONTROLS_HEIGHT : PAGE_MARGIN;
  return {
    pageSize: getDisplaySize(page),
    contentArea: {
      x: PAGE_MARGIN,
      y: PAGE_MARGIN,
      width: Math.max(MIN_CONTENT_LENGTH, (size?.width ?? 0) - 2 * PAGE_MARGIN),
      height: Math.max(MIN_CONTENT_LENGTH, (size?.height ?? 0) - PAGE_MARGIN - bottomMargin),
    },
  };
}

function resolveTarget(
  target: ViewportTarget,
  page: PageGeometry,
  layout: ViewportLayout,
): ViewportTransform {
  switch (target.kind) {
    case 'fit':
      return getFitTransform(layout);
    case 'rect':
      return getFocusTransform(layout, toDisplayRect(page, target.rect));
    case 'transform':
      return clampTransform(layout, target.transform);
  }
}

/** Animates to `targetTransform`. A new page slides in from its side, and the first appears at once. */
function useAnimatedTransform(targetTransform: ViewportTransform, pageIndex: number, isLaidOut: boolean) {
  const transform = useSharedValue(targetTransform);
  const shownPageIndex = useRef<number | null>(null);

  useLayoutEffect(() => {
    if (!isLaidOut) return;
    if (shownPageIndex.current !== pageIndex) {
      const direction = Math.sign(pageIndex - (shownPageIndex.current ?? pageIndex));
      transform.set(translateTransform(targetTransform, { x: direction * PAGE_SLIDE_DISTANCE, y: 0 }));
      shownPageIndex.current = pageIndex;
    }
    transform.set(withTiming({ ...targetTransform }, VIEWPORT_ANIMATION));
  }, [isLaidOut, pageIndex, targetTransform, transform]);

  return transform;
}

/** `pages` must not be empty. */
export function useViewport(pages: readonly PageGeometry[], initialPageIndex = 0): Viewport {
  const [target, setTarget] = useState<ViewportTarget>({ kind: 'fit', pageIndex: initialPageIndex });
  const [size, setSize] = useState<Size | null>(null);

  const { pageIndex } = target;
  const page = getPageGeometry(pages, pageIndex);

  const hasControls = size !== null && size.height >= MIN_HEIGHT_WITH_CONTROLS;
  const layout = useMemo(() => createLayout(page, size, hasControls), [page, size, hasControls]);
  const targetTransform = useMemo(() => resolveTarget(target, page, layout), [target, page, layout]);
  const transform = useAnimatedTransform(targetTransform, pageIndex, size !== null);

  const showPage = useCallback((index: number) => setTarget({ kind: 'fit', pageIndex: index }), []);
  const zoomToRect = useCallback(
    (index: number, rect: PdfRect) => setTarget({ kind: 'rect', pageIndex: index, rect }),
    [],
  );
  const setTransform = useCallback(
    (nextTransform: ViewportTransform) => {
      // A page that was zoomed out fully keeps fitting when the viewer is resized.
      const isFit = isSameTransform(clampTransform(layout, nextTransform), getFitTransform(layout));
      setTarget(
        isFit ? { kind: 'fit', pageIndex } : { kind: 'transform', pageIndex, transform: nextTransform },
      );
    },
    [layout, pageIndex],
  );

  return useMemo(
    () => ({
      pages,
      pageIndex,
      page,
      size,
      layout,
      hasControls,
      transform,
      targetTransform,
      setSize,
      setTransform,
      showPage,
      zoomToRect,
    }),
    [
      pages,
      pageIndex,
      page,
      size,
      layout,
      hasControls,
      transform,
      targetTransform,
      setTransform,
      showPage,
      zoomToRect,
    ],
  );
}
