import { View } from 'react-native';

import type { PaperSize } from '@/core/pdf/photo-document';
import { useOrderedIds } from '@/hooks/use-ordered-ids';
import type { PhotoPage } from '@/types/photo.type';

import { PHOTO_ROW_HEIGHT, PhotoPageRow } from './PhotoPageRow';

interface PhotoPageListProps {
  pages: readonly PhotoPage[];
  paperSize: PaperSize;
  selectedPageId?: string;
  onSelect: (pageId: string) => void;
}

export function PhotoPageList({ pages, selectedPageId, ...rowProps }: PhotoPageListProps) {
  const orderedIds = useOrderedIds(pages);
  return (
    <View style={{ height: pages.length * PHOTO_ROW_HEIGHT }}>
      {pages.map((page, pageIndex) => (
        <PhotoPageRow
          key={page.id}
          {...rowProps}
          page={page}
          pageIndex={pageIndex}
          pageCount={pages.length}
          orderedIds={orderedIds}
          isSelected={page.id === selectedPageId}
        />
      ))}
    </View>
  );
}
