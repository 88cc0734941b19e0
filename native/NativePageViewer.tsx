import { useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PageViewerProps } from '@/types/page-viewer.type';

const FIT_WIDTH = 0;

function renderEmptyIndicator() {
  return <View />;
}

export function NativePageViewer({
  uri,
  pageIndex,
  width,
  height,
  firstPageWidthRatio,
  onLoad,
  onError,
}: PageViewerProps) {
  const [mountCount, setMountCount] = useState(0);
  const loadedInstanceKey = useRef<string | null>(null);

  // With `singlePage`, the Android view resets its own page number to 1 once it has loaded, so every reload
  // shows the first page. It reloads on any prop change, hence the key, and when its screen is attached
  // again, which only a second load event reveals.
  const instanceKey = [uri, pageIndex, width, height, mountCount].join(':');

  // The iOS view fits the document's first page, whichever page it then shows.
  const scale = Platform.OS === 'ios' ? firstPageWidthRatio : 1;

  function handleLoadComplete() {
    if (Platform.OS === 'android' && pageIndex > 0 && loadedInstanceKey.current === instanceKey) {
      setMountCount(mountCount + 1);
      return;
    }
    loadedInstanceKey.current = instanceKey;
    onLoad?.();
  }

  return (
    <Pdf
      key={instanceKey}
      source={{ uri }}
      page={pageIndex + 1}
      singlePage
      spacing={0}
      fitPolicy={FIT_WIDTH}
      scale={scale}
      minScale={scale}
      maxScale={scale}
      // Form widgets, signatures among them, are annotations.
      enableAnnotationRendering
      enableTextSelection={false}
      renderActivityIndicator={renderEmptyIndicator}
      onLoadComplete={handleLoadComplete}
      onError={onError}
      // The load event precedes the first pixels. Until then, whatever lies below stays visible.
      style={{ width, height, backgroundColor: 'transparent' }}
    />
  );
}
