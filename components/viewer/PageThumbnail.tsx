import { View } from 'react-native';

import { getDisplaySize, getPageGeometry } from '@/core/pdf/page-geometry';
import { useHasElapsed } from '@/hooks/use-has-elapsed';
import { createThemedStyles } from '@/hooks/use-theme';

import { PageImage, type PageSource } from './PageImage';

/** A thumbnail that scrolls out of view within this time never opens the document. */
const RENDER_DELAY_MS = 120;

interface PageThumbnailProps extends PageSource {
  maxWidth: number;
  maxHeight: number;
  isSelected?: boolean;
}

function DelayedPageImage(imageProps: PageSource & { scale: number }) {
  return useHasElapsed(RENDER_DELAY_MS) && <PageImage {...imageProps} />;
}

/** A page at the largest size that fits `maxWidth` by `maxHeight`. It stays blank if it cannot be rendered. */
export function PageThumbnail({ maxWidth, maxHeight, isSelected, ...source }: PageThumbnailProps) {
  const styles = useStyles();
  const { width, height } = getDisplaySize(getPageGeometry(source.pages, source.pageIndex));
  const scale = Math.min(maxWidth / width, maxHeight / height);
  return (
    <View
      style={[
        styles.page,
        isSelected && styles.selectedPage,
        { width: width * scale, height: height * scale },
      ]}
    >
      <DelayedPageImage key={source.pageIndex} {...source} scale={scale} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { backgroundColor: colors.page, boxShadow: `0 0 0 1px ${colors.track}` },
  selectedPage: { boxShadow: `0 0 0 2.5px ${colors.primary}` },
}));
