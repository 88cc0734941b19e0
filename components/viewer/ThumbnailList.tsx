import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/spacing';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import type { PageGeometry } from '@/core/pdf/document.type';

import { PageThumbnail } from './PageThumbnail';

const THUMBNAIL_WIDTH = 96;
const THUMBNAIL_HEIGHT = 124;
const LIST_PADDING = SPACING.sm;
const CELL_WIDTH = THUMBNAIL_WIDTH + SPACING.lg;
const CELL_HEIGHT = THUMBNAIL_HEIGHT + 44;

export function getThumbnailListWidth(columnCount: number): number {
  return columnCount * CELL_WIDTH + 2 * LIST_PADDING;
}

interface ThumbnailListProps {
  uri: string;
  pages: readonly PageGeometry[];
  onSelectPage: (pageIndex: number) => void;
  /** Highlighted, and scrolled into view. */
  selectedPageIndex?: number;
  /** A horizontal list has its own height, and a vertical one its own width. */
  isHorizontal?: boolean;
  /** Returns text to show after the page number. */
  getCaption?: (pageIndex: number) => string | null;
}

export function ThumbnailList({
  uri,
  pages,
  onSelectPage,
  selectedPageIndex,
  isHorizontal = false,
  getCaption,
}: ThumbnailListProps) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<PageGeometry>>(null);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    if (!isLoaded || selectedPageIndex === undefined) return;
    void listRef.current?.scrollToIndex({ index: selectedPageIndex, viewPosition: 0.5, animated: false });
  }, [isLoaded, selectedPageIndex]);

  function renderThumbnail({ index }: ListRenderItemInfo<PageGeometry>) {
    const isSelected = index === selectedPageIndex;
    const caption = getCaption?.(index);
    const pageName = t('viewer.pageName', { pageNumber: index + 1 });
    return (
      <Touchable
        aria-label={caption ? `${pageName}, ${caption}` : pageName}
        accessibilityState={{ selected: isSelected }}
        onPress={() => onSelectPage(index)}
        style={styles.cell}
      >
        <View style={styles.frame}>
          <PageThumbnail
            uri={uri}
            pages={pages}
            pageIndex={index}
            maxWidth={THUMBNAIL_WIDTH}
            maxHeight={THUMBNAIL_HEIGHT}
            isSelected={isSelected}
          />
        </View>
        <AppText
          variant="caption"
          color={isSelected ? 'primary' : 'textSecondary'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {caption ? `${index + 1} · ${caption}` : index + 1}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View role="group" aria-label={t('viewer.pages')} style={isHorizontal ? styles.row : styles.column}>
      <FlashList
        ref={listRef}
        data={pages}
        horizontal={isHorizontal}
        drawDistance={CELL_HEIGHT}
        renderItem={renderThumbnail}
        onLoad={() => setIsLoaded(true)}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: CELL_HEIGHT },
  column: { flexGrow: 1, flexBasis: 0, width: getThumbnailListWidth(1) },
  content: { paddingHorizontal: LIST_PADDING },
  cell: { alignItems: 'center', gap: 6, width: CELL_WIDTH, height: CELL_HEIGHT, paddingTop: 14 },
  frame: { justifyContent: 'center', height: THUMBNAIL_HEIGHT },
});
