import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, PixelRatio, StyleSheet, View } from 'react-native';

import { LIGHT_COLORS } from '@/constants/colors';
import type { Size } from '@/core/pdf/page-geometry';
import { useHasElapsed } from '@/hooks/use-has-elapsed';
import type { Viewport } from '@/hooks/viewer/use-viewport';

import { PageImage } from './PageImage';
import { ScaledLayer } from './ScaledLayer';

/** Android's renderer keeps 120 tiles of 256 by 256 pixels, and leaves the rest of a larger view blurred. */
const MAX_PIXEL_COUNT = 7_000_000;
const SPINNER_DELAY_MS = 300;

interface PageLayersProps {
  uri: string;
  viewport: Viewport;
  onError: (error: unknown) => void;
}

function getMaxRenderScale({ width, height }: Size): number {
  return Math.sqrt(MAX_PIXEL_COUNT / (width * height)) / PixelRatio.get();
}

/** Renders the page at the viewer's width, and again on top at a larger size once it is zoomed in. */
export function PageLayers({ uri, viewport, onError }: PageLayersProps) {
  const { t } = useTranslation();
  const { pages, pageIndex, layout, targetTransform } = viewport;
  const [isLoaded, setIsLoaded] = useState(false);
  const handleLoad = useCallback(() => setIsLoaded(true), []);
  const hasSpinnerDelayElapsed = useHasElapsed(SPINNER_DELAY_MS);

  // Neither scale depends on the viewer's height, which changes on every frame of the keyboard's animation.
  const maxScale = getMaxRenderScale(layout.pageSize);
  const baseScale = Math.min(maxScale, layout.contentArea.width / layout.pageSize.width);
  const detailScale = Math.min(
    maxScale,
    baseScale * 2 ** Math.ceil(Math.log2(targetTransform.scale / baseScale)),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t('viewer.pageName', { pageNumber: pageIndex + 1 })}
      aria-busy={!isLoaded}
      style={[StyleSheet.absoluteFill, styles.layers]}
    >
      <ScaledLayer pageSize={layout.pageSize} scale={baseScale}>
        <PageImage
          uri={uri}
          pages={pages}
          pageIndex={pageIndex}
          scale={baseScale}
          onLoad={handleLoad}
          onError={onError}
        />
      </ScaledLayer>
      {isLoaded && detailScale > baseScale && (
        <ScaledLayer pageSize={layout.pageSize} scale={detailScale}>
          <PageImage uri={uri} pages={pages} pageIndex={pageIndex} scale={detailScale} />
        </ScaledLayer>
      )}
      {hasSpinnerDelayElapsed && !isLoaded && (
        <ActivityIndicator aria-label={t('common.loading')} size="large" color={LIGHT_COLORS.primary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ layers: { alignItems: 'center', justifyContent: 'center' } });
