import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getOverlayFrame } from '@/components/viewer/overlay-frame';
import { FIXED_COLORS } from '@/constants/colors';
import { RADII } from '@/constants/sizes';
import type { DisplayRect } from '@/core/pdf/page-geometry';
import type { FieldDrag } from '@/hooks/prepare/use-field-drag';
import type { Viewport } from '@/hooks/viewer/use-viewport';
import { CORNERS, getHandleRect } from '@/services/prepare/rect-dragging';
import { toViewportRect } from '@/services/viewer/viewport-transform';

const HANDLE_SIZE = 13;

interface ResizeHandlesProps {
  rect: DisplayRect;
  color: string;
  preview: FieldDrag['preview'];
  transform: Viewport['transform'];
}

/** Only draws the handles. The viewer's gesture finds them by their coordinates. */
export function ResizeHandles({ rect, color, preview, transform }: ResizeHandlesProps) {
  const frameStyle = useAnimatedStyle(() => {
    const handleRect = getHandleRect(preview.get()?.rect ?? rect, transform.get().scale);
    return getOverlayFrame(toViewportRect(transform.get(), handleRect), 1);
  });

  return (
    <Animated.View style={[styles.frame, { borderColor: color }, frameStyle]}>
      {CORNERS.map(({ x, y }) => (
        <View
          key={`${x},${y}`}
          style={[styles.handle, { borderColor: color, left: `${x * 100}%`, top: `${y * 100}%` }]}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, pointerEvents: 'none' },
  handle: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    margin: -HANDLE_SIZE / 2,
    borderWidth: 2,
    borderRadius: RADII.pill,
    backgroundColor: FIXED_COLORS.page,
  },
});
