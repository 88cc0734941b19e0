import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThumbnailList } from '@/components/viewer/ThumbnailList';
import { SIZES } from '@/constants/sizes';
import { useAppContext } from '@/hooks/use-app-context';
import { createThemedStyles } from '@/hooks/use-theme';

import { BottomPanel } from './BottomPanel';
import { FieldList } from './FieldList';
import type { FillLayoutProps } from './fill-layout-props.type';
import { SigningCanvas } from './SigningCanvas';
import { StepButtons } from './StepButtons';

/** For tablets and phones in landscape: thumbnails, the page, and the field list in a side panel. */
export function WideFillLayout({ finishAction, ...formProps }: FillLayoutProps) {
  const styles = useStyles();
  const { form } = formProps;
  const { pages, pageIndex, showPage } = form.viewport;
  const uri = useAppContext().fileSystem.getUri(form.record.pdfPath);
  const hasThumbnails = useWindowDimensions().width >= SIZES.minWidthWithThumbnails && pages.length > 1;
  const bottomPadding = { paddingBottom: useSafeAreaInsets().bottom };

  return (
    <View style={styles.columns}>
      {hasThumbnails && (
        <View style={[styles.thumbnails, bottomPadding]}>
          <ThumbnailList uri={uri} pages={pages} selectedPageIndex={pageIndex} onSelectPage={showPage} />
        </View>
      )}
      <View style={[styles.canvas, bottomPadding]}>
        <SigningCanvas {...formProps} />
      </View>
      <View style={styles.sidePanel}>
        <FieldList {...formProps} />
        <BottomPanel>
          <StepButtons form={form} finishAction={finishAction} />
        </BottomPanel>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  columns: { flex: 1, flexDirection: 'row' },
  thumbnails: { borderRightWidth: 1, borderRightColor: colors.border, backgroundColor: colors.surface },
  canvas: { flex: 1, backgroundColor: colors.canvas },
  sidePanel: { width: 372, maxWidth: '55%', borderLeftWidth: 1, borderLeftColor: colors.border },
}));
