import { useWindowDimensions, View } from 'react-native';

import type { PaperSize } from '@/core/pdf/photo-document';
import { useOrderedIds } from '@/hooks/use-ordered-ids';
import type { PhotoPage } from '@/types/photo.type';

import { PHOTO_ROW_HEIGHT, PhotoPageRow } from './PhotoPageRow';

/** Also covers the height of what scrolls above the list. */
const OVERSCAN_ROW_COUNT = 8;

interface PhotoPageListProps {
  pages: readonly PhotoPage[];
  paperSize: PaperSize;
  /** The scroll offset, in rows. */
  scrolledRowCount: number;
  selectedPageId?: string;
  onSelect: (pageId: string) => void;
}

/** Mounts only the rows near the screen. A recycling list would not let a dragged row pass the others. */
export function PhotoPageList({ pages, scrolledRowCount, selectedPageId, ...rowProps }: PhotoPageListProps) {
  const orderedIds = useOrderedIds(pages);
  const visibleRowCount = Math.ceil(useWindowDimensions().height / PHOTO_ROW_HEIGHT);
  const startIndex = Math.max(0, scrolledRowCount - OVERSCAN_ROW_COUNT);
  const endIndex = scrolledRowCount + visibleRowCount + OVERSCAN_ROW_COUNT;
  return (
    <View style={{ height: pages.length * PHOTO_ROW_HEIGHT }}>
      {pages.slice(startIndex, endIndex).map((page, offset) => (
        <PhotoPageRow
          key={page.id}
          {...rowProps}
          page={page}
          pageIndex={startIndex + offset}
          pageCount={pages.length}
          orderedIds={orderedIds}
          isSelected={page.id === selectedPageId}
        />
      ))}
    </View>
  );
}
