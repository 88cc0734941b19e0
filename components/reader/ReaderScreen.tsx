import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ReadOnlyWidget } from '@/components/sign/ReadOnlyWidget';
import { Screen } from '@/components/ui/Screen';
import { DocumentViewer } from '@/components/viewer/DocumentViewer';
import { ThumbnailList } from '@/components/viewer/ThumbnailList';
import type { PageGeometry } from '@/core/pdf/document.type';
import { useAppContext } from '@/hooks/use-app-context';
import { useIsTablet } from '@/hooks/use-is-tablet';
import { createThemedStyles } from '@/hooks/use-theme';
import { useViewport } from '@/hooks/viewer/use-viewport';
import { listPageWidgets, type PageWidget } from '@/services/viewer/page-widgets';
import type { FieldRecord } from '@/types/package-content.type';

export interface ReaderScreenProps {
  /** Without a title only the viewer is shown. */
  title?: string;
  /** Shown beside another screen, without the Close button and the thumbnails. */
  isPane?: boolean;
  path: string;
  /** Not empty. */
  pages: PageGeometry[];
  initialPageIndex?: number;
  fields?: FieldRecord[];
  /** By default, draws the fields and values of a draft that the file does not hold yet. */
  renderWidget?: (pageWidget: PageWidget, scale: number) => ReactNode;
  banner?: ReactNode;
}

function renderDraftWidget(pageWidget: PageWidget, scale: number): ReactNode {
  const { key, field } = pageWidget;
  return (
    (field.isNew || field.isValueEdited) && <ReadOnlyWidget key={key} pageWidget={pageWidget} scale={scale} />
  );
}

export function ReaderScreen({
  title,
  isPane = false,
  path,
  pages,
  initialPageIndex,
  fields = [],
  renderWidget = renderDraftWidget,
  banner,
}: ReaderScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = { paddingBottom: insets.bottom };
  const hasThumbnails = useIsTablet() && !isPane && pages.length > 1;
  const uri = useAppContext().fileSystem.getUri(path);
  const viewport = useViewport(pages, initialPageIndex);
  const { pageIndex, targetTransform } = viewport;

  const pageOverlay = listPageWidgets(fields, pages, pageIndex).map((pageWidget) =>
    renderWidget(pageWidget, targetTransform.scale),
  );
  const viewer = <DocumentViewer uri={uri} viewport={viewport} pageOverlay={pageOverlay} />;

  if (title === undefined) {
    return <View style={[styles.viewer, bottomInset, { paddingTop: insets.top }]}>{viewer}</View>;
  }
  return (
    <Screen title={title} leading={isPane ? 'none' : 'close'} banner={banner} isScrollable={false}>
      <View style={styles.body}>
        {hasThumbnails && (
          <View style={[styles.thumbnails, bottomInset]}>
            <ThumbnailList
              uri={uri}
              pages={pages}
              selectedPageIndex={pageIndex}
              onSelectPage={viewport.showPage}
            />
          </View>
        )}
        <View style={[styles.viewer, bottomInset]}>{viewer}</View>
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  body: { flex: 1, flexDirection: 'row' },
  viewer: { flex: 1, backgroundColor: colors.canvas },
  thumbnails: { borderRightWidth: 1, borderRightColor: colors.border, backgroundColor: colors.surface },
}));
