import { Image, View } from 'react-native';

import { getPhotoPageLayout, type PaperSize } from '@/core/pdf/photo-document';
import { createThemedStyles } from '@/hooks/use-theme';
import type { PhotoPage } from '@/types/photo.type';

interface PhotoPagePreviewProps {
  page: PhotoPage;
  paperSize: PaperSize;
  /** The length of the paper's longer side on the screen. */
  size: number;
}

/** The page that a photo will become. */
export function PhotoPagePreview({
  page: { photo, rotationDegrees },
  paperSize,
  size,
}: PhotoPagePreviewProps) {
  const styles = useStyles();
  const rotatedSize = rotationDegrees % 180 === 0 ? photo : { width: photo.height, height: photo.width };
  const { pageWidth, pageHeight, pointsPerPixel } = getPhotoPageLayout(rotatedSize, paperSize);
  const scale = size / Math.max(pageWidth, pageHeight);

  return (
    <View aria-hidden style={[styles.paper, { width: pageWidth * scale, height: pageHeight * scale }]}>
      <Image
        source={{ uri: photo.uri }}
        // Android otherwise decodes the photo at its full size.
        resizeMethod="resize"
        style={{
          width: photo.width * pointsPerPixel * scale,
          height: photo.height * pointsPerPixel * scale,
          transform: [{ rotate: `${rotationDegrees}deg` }],
        }}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  paper: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.page,
    boxShadow: `0 0 0 1px ${colors.track}`,
  },
}));
