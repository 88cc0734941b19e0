import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThumbnailList } from '@/components/viewer/ThumbnailList';
import { SIZES } from '@/constants/sizes';
import { createThemedStyles } from '@/hooks/use-theme';

import { HintBar } from './HintBar';
import { PrepareCanvas, type PrepareCanvasProps } from './PrepareCanvas';
import { SidePanel } from './SidePanel';

/** Thumbnails, the page and the side panel. */
export function TabletLayout({ uri, editor, drag }: PrepareCanvasProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottomPadding = { paddingBottom: useSafeAreaInsets().bottom };
  const hasThumbnails = useWindowDimensions().width >= SIZES.minWidthWithThumbnails;
  const { pages, pageIndex, showPage } = editor.viewport;
  const { fields } = editor.layout;

  const getCaption = useCallback(
    (index: number) => {
      const count = fields.filter(({ widgets }) =>
        widgets.some((widget) => widget.pageIndex === index),
      ).length;
      return count === 0 ? null : t('prepare.fieldCount', { count });
    },
    [fields, t],
  );

  return (
    <View style={styles.columns}>
      {hasThumbnails && (
        <View style={[styles.thumbnails, bottomPadding]}>
          <ThumbnailList
            uri={uri}
            pages={pages}
            selectedPageIndex={pageIndex}
            onSelectPage={showPage}
            getCaption={getCaption}
          />
        </View>
      )}
      <View style={[styles.canvas, bottomPadding]}>
        <HintBar editor={editor} />
        <PrepareCanvas uri={uri} editor={editor} drag={drag} />
      </View>
      <SidePanel editor={editor} drag={drag} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  columns: { flex: 1, flexDirection: 'row' },
  thumbnails: { backgroundColor: colors.surface },
  canvas: { flex: 1, zIndex: 1, backgroundColor: colors.canvas },
}));
