import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '@/core/pdf/page-geometry';

interface ScaledLayerProps {
  pageSize: Size;
  scale: number;
  children: ReactNode;
}

/**
 * Lays `children` out at `scale` and shrinks them back to the page's size. They are rasterized at their
 * layout size, so they are sharp when the viewer's zoom equals `scale`.
 */
export function ScaledLayer({ pageSize, scale, children }: ScaledLayerProps) {
  const scaledStyle = {
    width: pageSize.width * scale,
    height: pageSize.height * scale,
    transform: [{ scale: 1 / scale }],
  };
  return <View style={[styles.layer, scaledStyle]}>{children}</View>;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left' },
});
