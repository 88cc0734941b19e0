import { useRouter } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatusBadge } from '@/components/library/StatusBadge';
import { IconText } from '@/components/ui/IconText';
import { Touchable } from '@/components/ui/Touchable';
import { PageThumbnail } from '@/components/viewer/PageThumbnail';
import { SHADOWS } from '@/constants/shadows';
import { RADII, SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import type { PageGeometry } from '@/core/pdf/document.type';
import { useAppContext } from '@/hooks/use-app-context';
import { createThemedStyles } from '@/hooks/use-theme';
import type { PackageRecord } from '@/types/package.type';

/** Each thumbnail opens the document in the platform's renderer. */
const MAX_THUMBNAIL_COUNT = 2;
const THUMBNAIL_HEIGHT = 168;
const LARGE_THUMBNAIL_HEIGHT = 332;

interface PagePreviewProps {
  record: PackageRecord;
  /** Empty when the file's structure is broken. */
  pages: PageGeometry[];
  isLarge: boolean;
}

/** The first pages, which open the reader, above the package's status. */
export function PagePreview({ record, pages, isLarge }: PagePreviewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const router = useRouter();
  const uri = useAppContext().fileSystem.getUri(record.pdfPath);
  const [canvasWidth, setCanvasWidth] = useState<number>(SIZES.maxContentWidth);
  const thumbnailCount = Math.min(pages.length, MAX_THUMBNAIL_COUNT);
  const openReader = (pageIndex: number) =>
    router.navigate(`/packages/${record.id}/reader?pageIndex=${pageIndex}`);

  return (
    <View style={styles.card}>
      <View
        style={styles.canvas}
        onLayout={({ nativeEvent }) => setCanvasWidth(nativeEvent.layout.width || canvasWidth)}
      >
        {thumbnailCount === 0 && <IconText icon={FileX} text={t('detail.pagesUnreadable')} />}
        {Array.from({ length: thumbnailCount }, (_, pageIndex) => (
          <Touchable
            key={pageIndex}
            aria-label={t('detail.openPage', { pageNumber: pageIndex + 1 })}
            onPress={() => openReader(pageIndex)}
          >
            <PageThumbnail
              uri={uri}
              pages={pages}
              pageIndex={pageIndex}
              maxWidth={(canvasWidth - SPACING.md) / thumbnailCount - SPACING.md}
              maxHeight={isLarge ? LARGE_THUMBNAIL_HEIGHT : THUMBNAIL_HEIGHT}
            />
          </Touchable>
        ))}
      </View>
      <View style={styles.caption}>
        <View style={styles.status}>
          <StatusBadge record={record} />
        </View>
        {thumbnailCount > 0 && (
          <Touchable onPress={() => openReader(0)} style={styles.readerButton}>
            <IconText
              icon={Maximize2}
              variant="smallStrong"
              color="primary"
              text={t('library.pageCount', { count: pages.length })}
            />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: RADII.lg, backgroundColor: colors.surface, boxShadow: SHADOWS.card },
  canvas: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    minHeight: 96,
    padding: SPACING.md,
    borderTopLeftRadius: RADII.lg,
    borderTopRightRadius: RADII.lg,
    backgroundColor: colors.border,
  },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.lg,
  },
  status: { flex: 1, paddingVertical: SPACING.sm },
  readerButton: { justifyContent: 'center' },
}));
