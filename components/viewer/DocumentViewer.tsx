import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { EmptyState } from '@/components/ui/EmptyState';
import { SHADOWS } from '@/constants/shadows';
import { createThemedStyles } from '@/hooks/use-theme';
import { useViewerGesture, type ViewerGestureOptions } from '@/hooks/viewer/use-viewer-gesture';
import type { Viewport } from '@/hooks/viewer/use-viewport';

import { PageLayers } from './PageLayers';
import { ScaledLayer } from './ScaledLayer';
import { ViewerControls } from './ViewerControls';

interface DocumentViewerProps extends ViewerGestureOptions {
  uri: string;
  viewport: Viewport;
  /** Moves and zooms with the page. Its coordinates are page points times `viewport.targetTransform.scale`. */
  pageOverlay?: ReactNode;
  /** Drawn above the page in the viewer's own coordinates. Touches on it do not reach the page. */
  children?: ReactNode;
}

/** Shows one page at a time, with pan, pinch, double tap and page swipe, and a button for each. */
export function DocumentViewer({
  uri,
  viewport,
  pageOverlay,
  children,
  ...gestureOptions
}: DocumentViewerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { layout, size, transform, targetTransform, setSize } = viewport;
  const gesture = useViewerGesture(viewport, gestureOptions);

  const pageKey = `${uri}#${viewport.pageIndex}`;
  const [failedPageKey, setFailedPageKey] = useState<string | null>(null);
  const handleError = useCallback(() => setFailedPageKey(pageKey), [pageKey]);

  const transformStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    if (width > 0) setSize({ width, height });
  }

  return (
    <View style={styles.viewer} onLayout={handleLayout}>
      {failedPageKey === pageKey ? (
        <EmptyState
          icon={FileWarning}
          tone="error"
          title={t('viewer.pageError.title')}
          description={t('viewer.pageError.description')}
          action={{ label: t('common.retry'), onPress: () => setFailedPageKey(null) }}
        />
      ) : (
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={StyleSheet.absoluteFill}>
            {size && (
              <Animated.View style={[styles.page, layout.pageSize, transformStyle]}>
                <PageLayers key={pageKey} uri={uri} viewport={viewport} onError={handleError} />
                <ScaledLayer pageSize={layout.pageSize} scale={targetTransform.scale}>
                  {pageOverlay}
                </ScaledLayer>
              </Animated.View>
            )}
          </View>
        </GestureDetector>
      )}
      {children}
      {viewport.hasControls && <ViewerControls uri={uri} viewport={viewport} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewer: { flex: 1, overflow: 'hidden', backgroundColor: colors.canvas },
  page: {
    position: 'absolute',
    top: 0,
    left: 0,
    transformOrigin: 'top left',
    backgroundColor: colors.page,
    boxShadow: SHADOWS.raised,
  },
}));
