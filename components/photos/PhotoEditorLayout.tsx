import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { SectionTitle } from '@/components/ui/SectionTitle';
import { Sheet } from '@/components/ui/Sheet';
import { SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import type { PaperSize } from '@/core/pdf/photo-document';
import { useIsTablet } from '@/hooks/use-is-tablet';
import { createThemedStyles } from '@/hooks/use-theme';
import type { PhotoPage } from '@/types/photo.type';

import { PhotoPageList } from './PhotoPageList';
import { PhotoPagePreview } from './PhotoPagePreview';
import { PHOTO_ROW_HEIGHT } from './PhotoPageRow';

const LIST_PANE_WIDTH = 400;

function PreviewPane(previewProps: { page: PhotoPage; paperSize: PaperSize }) {
  const styles = useStyles();
  const [size, setSize] = useState(0);
  return (
    <View style={styles.previewPane}>
      <View
        style={styles.preview}
        onLayout={({ nativeEvent: { layout } }) => setSize(Math.min(layout.width, layout.height))}
      >
        <PhotoPagePreview {...previewProps} size={size} />
      </View>
    </View>
  );
}

interface PhotoEditorLayoutProps {
  pages: readonly PhotoPage[];
  paperSize: PaperSize;
  /** Shown above the pages. */
  children: ReactNode;
}

/** The list of pages. The selected page is enlarged beside it on a tablet, and in a sheet on a phone. */
export function PhotoEditorLayout({ pages, paperSize, children }: PhotoEditorLayoutProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isTablet = useIsTablet();
  const sheetPreviewSize = Math.min(useWindowDimensions().width - 2 * SPACING.lg, SIZES.maxDialogWidth);
  const [selectedPageId, setSelectedPageId] = useState<string | null>(null);
  const [scrolledRowCount, setScrolledRowCount] = useState(0);
  const selectedPage = pages.find(({ id }) => id === selectedPageId) ?? (isTablet ? pages[0] : undefined);

  return (
    <View style={styles.panes}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        onScroll={({ nativeEvent }) =>
          setScrolledRowCount(Math.floor(nativeEvent.contentOffset.y / PHOTO_ROW_HEIGHT))
        }
        scrollEventThrottle={50}
        style={isTablet && styles.listPane}
        contentContainerStyle={styles.content}
      >
        {children}
        <SectionTitle title={t('library.pageCount', { count: pages.length })} />
        <PhotoPageList
          pages={pages}
          paperSize={paperSize}
          scrolledRowCount={scrolledRowCount}
          selectedPageId={selectedPage?.id}
          onSelect={setSelectedPageId}
        />
      </ScrollView>
      {selectedPage && isTablet && <PreviewPane page={selectedPage} paperSize={paperSize} />}
      {selectedPage && !isTablet && (
        <Sheet
          isOpen
          onClose={() => setSelectedPageId(null)}
          title={t('photos.pageTitle', { pageNumber: pages.indexOf(selectedPage) + 1 })}
        >
          <PhotoPagePreview page={selectedPage} paperSize={paperSize} size={sheetPreviewSize} />
        </Sheet>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { flexGrow: 0, flexShrink: 0, width: LIST_PANE_WIDTH },
  content: { gap: SPACING.md, padding: SPACING.lg },
  previewPane: { flex: 1, backgroundColor: colors.canvas },
  preview: { position: 'absolute', inset: SPACING.xxl, justifyContent: 'center' },
}));
