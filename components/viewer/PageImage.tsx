import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PageGeometry } from '@/core/pdf/document.type';
import { getDisplaySize, getPageGeometry } from '@/core/pdf/page-geometry';
import { useAppContext } from '@/hooks/use-app-context';
import type { PageViewerProps } from '@/types/page-viewer.type';

export interface PageSource {
  uri: string;
  pages: readonly PageGeometry[];
  pageIndex: number;
}

interface PageImageProps extends PageSource, Pick<PageViewerProps, 'onLoad' | 'onError'> {
  /** Layout points per page point. */
  scale: number;
}

function getUserSpaceWidth(page: PageGeometry): number {
  return getDisplaySize(page).width / page.userUnit;
}

/** One instance of the platform's renderer. Each opens the document, so few should be mounted at once. */
export const PageImage = memo(function PageImage({ pages, scale, ...viewerProps }: PageImageProps) {
  const { PageViewer } = useAppContext();
  const page = getPageGeometry(pages, viewerProps.pageIndex);
  const { width, height } = getDisplaySize(page);
  return (
    <View aria-hidden style={styles.image}>
      <PageViewer
        {...viewerProps}
        width={width * scale}
        height={height * scale}
        firstPageWidthRatio={getUserSpaceWidth(getPageGeometry(pages, 0)) / getUserSpaceWidth(page)}
      />
    </View>
  );
});

const styles = StyleSheet.create({ image: { pointerEvents: 'none' } });
