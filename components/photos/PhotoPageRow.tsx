import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { type SharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { DragHandle } from '@/components/ui/DragHandle';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { SHADOWS } from '@/constants/shadows';
import { ICON_SIZES, RADII } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import type { PaperSize } from '@/core/pdf/photo-document';
import { usePhotoPageActions } from '@/hooks/import/use-photo-pages';
import { useSortableRow } from '@/hooks/prepare/use-sortable-row';
import { createThemedStyles } from '@/hooks/use-theme';
import type { PhotoPage } from '@/types/photo.type';

import { PhotoPagePreview } from './PhotoPagePreview';

const ROW_GAP = SPACING.sm;
const ROW_PADDING = SPACING.xs;
const THUMBNAIL_SIZE = 96;
/** Includes the gap to the next row. */
export const PHOTO_ROW_HEIGHT = THUMBNAIL_SIZE + 2 * ROW_PADDING + ROW_GAP;

interface PhotoPageRowProps {
  page: PhotoPage;
  pageIndex: number;
  pageCount: number;
  paperSize: PaperSize;
  orderedIds: SharedValue<string[]>;
  isSelected: boolean;
  onSelect: (pageId: string) => void;
}

export const PhotoPageRow = memo(function PhotoPageRow(props: PhotoPageRowProps) {
  const { page, pageIndex, pageCount, paperSize, orderedIds, isSelected, onSelect } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { movePage, removePage, rotatePage } = usePhotoPageActions(page.id);
  const { gesture, rowStyle } = useSortableRow({
    rowId: page.id,
    index: pageIndex,
    rowHeight: PHOTO_ROW_HEIGHT,
    orderedIds,
    onDrop: movePage,
  });
  const pageNumber = pageIndex + 1;
  const buttons = [
    { name: 'rotate', icon: RotateCw, onPress: rotatePage },
    { name: 'moveUp', icon: ArrowUp, onPress: () => movePage(pageIndex - 1), isDisabled: pageNumber === 1 },
    {
      name: 'moveDown',
      icon: ArrowDown,
      onPress: () => movePage(pageIndex + 1),
      isDisabled: pageNumber === pageCount,
    },
    { name: 'remove', icon: Trash2, onPress: removePage },
  ] as const;

  return (
    <Animated.View style={[styles.row, isSelected && styles.selectedRow, rowStyle]}>
      <Touchable
        aria-label={t('photos.actions.preview', { pageNumber })}
        onPress={() => onSelect(page.id)}
        style={styles.thumbnail}
      >
        <PhotoPagePreview page={page} paperSize={paperSize} size={THUMBNAIL_SIZE - SPACING.md} />
      </Touchable>
      <View style={styles.details}>
        <AppText variant="bodyStrong" numberOfLines={1} style={styles.title}>
          {t('photos.pageTitle', { pageNumber })}
        </AppText>
        <View style={styles.buttons}>
          {buttons.map(({ name, ...buttonProps }) => (
            <IconButton
              key={name}
              {...buttonProps}
              label={t(`photos.actions.${name}`, { pageNumber })}
              color="primary"
              iconSize={ICON_SIZES.md}
            />
          ))}
        </View>
      </View>
      {pageCount > 1 && <DragHandle gesture={gesture} testID={`photo-handle-${pageNumber}`} />}
    </Animated.View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    position: 'absolute',
    top: 0,
    width: '100%',
    flexDirection: 'row',
    paddingVertical: ROW_PADDING,
    paddingLeft: ROW_PADDING,
    borderRadius: RADII.lg,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  selectedRow: { boxShadow: `0 0 0 2px ${colors.primary}` },
  thumbnail: {
    justifyContent: 'center',
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: RADII.md,
    backgroundColor: colors.canvas,
  },
  details: { flex: 1, justifyContent: 'center', paddingTop: SPACING.sm, paddingLeft: SPACING.xs },
  title: { marginLeft: SPACING.md },
  buttons: { flexDirection: 'row' },
}));
