import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { FIELD_ICONS } from '@/components/fields/field-icons';
import { WidgetCaption } from '@/components/fields/WidgetCaption';
import { getOverlayFrame } from '@/components/viewer/overlay-frame';
import { FIXED_COLORS, getSignerColor } from '@/constants/colors';
import { SHADOWS } from '@/constants/shadows';
import type { PlaceableFieldType } from '@/core/package/manifest.schema';
import type { FieldDrag } from '@/hooks/prepare/use-field-drag';
import type { PrepareEditor } from '@/hooks/prepare/use-prepare-editor';
import type { Viewport } from '@/hooks/viewer/use-viewport';
import { getInitialSize } from '@/services/prepare/field-sizes';
import { toViewportRect } from '@/services/viewer/viewport-transform';

interface AlignmentGuideProps {
  axis: 'x' | 'y';
  preview: FieldDrag['preview'];
  transform: Viewport['transform'];
}

/** A line across the viewer where the dragged field has snapped on `axis`. */
export function AlignmentGuide({ axis, preview, transform }: AlignmentGuideProps) {
  const positionStyle = useAnimatedStyle(() => {
    const guide = (axis === 'x' ? preview.get()?.guideX : preview.get()?.guideY) ?? null;
    const offset = transform.get()[axis] + (guide ?? 0) * transform.get().scale;
    return {
      opacity: guide === null ? 0 : 1,
      transform: [axis === 'x' ? { translateX: offset } : { translateY: offset }],
    };
  });
  return (
    <Animated.View
      style={[styles.guide, axis === 'x' ? styles.vertical : styles.horizontal, positionStyle]}
    />
  );
}

interface PaletteDragImageProps {
  editor: PrepareEditor;
  type: PlaceableFieldType;
  preview: FieldDrag['preview'];
}

/** The field that is being dragged from the palette, at the size that it will have on the page. */
export function PaletteDragImage({ editor, type, preview }: PaletteDragImageProps) {
  const { t } = useTranslation();
  const { transform, targetTransform, pages, pageIndex } = editor.viewport;
  const color = getSignerColor(editor.activeSigner.order);
  const size = getInitialSize(editor.layout.fields, pages, pageIndex, type);

  const frameStyle = useAnimatedStyle(() => {
    const rect = preview.get()?.rect;
    return {
      opacity: rect ? 0.9 : 0,
      ...getOverlayFrame(toViewportRect(transform.get(), rect ?? { x: 0, y: 0, ...size }), 1),
    };
  });

  return (
    <Animated.View aria-hidden style={[styles.dragImage, { borderColor: color }, frameStyle]}>
      <WidgetCaption
        icon={FIELD_ICONS[type]}
        text={t(`fields.types.${type}`)}
        color={color}
        size={size}
        scale={targetTransform.scale}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  guide: { position: 'absolute', backgroundColor: FIXED_COLORS.accent, pointerEvents: 'none' },
  vertical: { top: 0, bottom: 0, left: -0.75, width: 1.5 },
  horizontal: { left: 0, right: 0, top: -0.75, height: 1.5 },
  dragImage: {
    borderWidth: 2,
    borderRadius: 3,
    backgroundColor: FIXED_COLORS.page,
    boxShadow: SHADOWS.raised,
    pointerEvents: 'none',
  },
});
