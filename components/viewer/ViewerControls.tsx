import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { SHADOWS } from '@/constants/shadows';
import { ICON_SIZES, RADII } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { createThemedStyles } from '@/hooks/use-theme';
import type { Viewport } from '@/hooks/viewer/use-viewport';
import { getRectCenter } from '@/services/viewer/rect-math';
import { isSameTransform, type ViewportTransform, zoomTransform } from '@/services/viewer/viewport-transform';

import { ScrollButtons } from './ScrollButtons';
import { getThumbnailListWidth, ThumbnailList } from './ThumbnailList';

const ZOOM_STEP = 1.6;
const ICON_PROPS = { color: 'text', iconSize: ICON_SIZES.md } as const;

/** The page pill, which opens a strip of thumbnails, and the zoom buttons. */
export const ViewerControls = memo(function ViewerControls({
  uri,
  viewport,
}: {
  uri: string;
  viewport: Viewport;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { pages, pageIndex, layout, targetTransform, setTransform, showPage } = viewport;
  const [isStripOpen, setIsStripOpen] = useState(false);
  const [hasUsedZoomButtons, setHasUsedZoomButtons] = useState(false);

  const center = getRectCenter(layout.contentArea);
  const zoomedIn = zoomTransform(layout, targetTransform, ZOOM_STEP, center);
  const zoomedOut = zoomTransform(layout, targetTransform, 1 / ZOOM_STEP, center);

  function applyZoom(transform: ViewportTransform) {
    setHasUsedZoomButtons(true);
    setTransform(transform);
  }

  function selectPage(index: number) {
    setIsStripOpen(false);
    showPage(index);
  }

  return (
    <>
      {/* Someone who zooms with buttons may be unable to pan by dragging. */}
      {hasUsedZoomButtons && <ScrollButtons viewport={viewport} />}
      <View style={styles.controls}>
        {isStripOpen && (
          <View style={[styles.strip, { maxWidth: getThumbnailListWidth(pages.length) }]}>
            <ThumbnailList
              isHorizontal
              uri={uri}
              pages={pages}
              selectedPageIndex={pageIndex}
              onSelectPage={selectPage}
            />
          </View>
        )}
        <View style={styles.row}>
          <View style={styles.pill}>
            <IconButton
              {...ICON_PROPS}
              icon={ChevronLeft}
              label={t('viewer.previousPage')}
              isDisabled={pageIndex === 0}
              onPress={() => showPage(pageIndex - 1)}
            />
            <Touchable
              aria-expanded={isStripOpen}
              accessibilityHint={t('viewer.showPagesHint')}
              onPress={() => setIsStripOpen(!isStripOpen)}
              style={styles.pageLabel}
            >
              <AppText variant="smallStrong" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                {t('viewer.pagePosition', { pageNumber: pageIndex + 1, pageCount: pages.length })}
              </AppText>
            </Touchable>
            <IconButton
              {...ICON_PROPS}
              icon={ChevronRight}
              label={t('viewer.nextPage')}
              isDisabled={pageIndex === pages.length - 1}
              onPress={() => showPage(pageIndex + 1)}
            />
          </View>
          <View style={styles.pill}>
            <IconButton
              {...ICON_PROPS}
              icon={ZoomOut}
              label={t('viewer.zoomOut')}
              isDisabled={isSameTransform(zoomedOut, targetTransform)}
              onPress={() => applyZoom(zoomedOut)}
            />
            <IconButton
              {...ICON_PROPS}
              icon={ZoomIn}
              label={t('viewer.zoomIn')}
              isDisabled={isSameTransform(zoomedIn, targetTransform)}
              onPress={() => applyZoom(zoomedIn)}
            />
          </View>
        </View>
      </View>
    </>
  );
});

const useStyles = createThemedStyles((colors) => ({
  controls: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: 10,
    left: SPACING.sm,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  row: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm, pointerEvents: 'box-none' },
  pill: {
    flexDirection: 'row',
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.raised,
  },
  pageLabel: { justifyContent: 'center' },
  strip: {
    alignSelf: 'center',
    width: '100%',
    overflow: 'hidden',
    borderRadius: RADII.lg,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.raised,
  },
}));
