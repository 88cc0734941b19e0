import Copy from 'lucide-react-native/icons/copy';
import Layers from 'lucide-react-native/icons/layers';
import Move from 'lucide-react-native/icons/move';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { IconButton } from '@/components/ui/IconButton';
import { LIGHT_COLORS } from '@/constants/colors';
import { SHADOWS } from '@/constants/shadows';
import { ICON_SIZES, RADII, SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import type { FieldDrag } from '@/hooks/prepare/use-field-drag';
import type { PrepareEditor } from '@/hooks/prepare/use-prepare-editor';
import type { PageWidget } from '@/services/viewer/page-widgets';
import { clampNumber } from '@/services/viewer/rect-math';
import { toViewportRect } from '@/services/viewer/viewport-transform';

const TOOLBAR_HEIGHT = SIZES.touchTarget;
const TOOLBAR_PADDING = SPACING.xs;
/** Leaves the corner handles within reach. */
const FIELD_GAP = SPACING.xl;

interface FieldToolbarProps {
  editor: PrepareEditor;
  selectedWidget: PageWidget;
  preview: FieldDrag['preview'];
}

/** Floats above the selected field, or below it near the top of the viewer. It hides during a drag. */
export function FieldToolbar({ editor, selectedWidget: { field, rect }, preview }: FieldToolbarProps) {
  const { t } = useTranslation();
  const { transform, pages } = editor.viewport;
  const area = editor.viewport.layout.contentArea;

  const everyPageAction = {
    icon: Layers,
    label: t('prepare.field.copyToEveryPage'),
    onPress: () => editor.copyToEveryPage(field),
  };
  const actions = [
    {
      icon: SlidersHorizontal,
      label: t('prepare.field.settings'),
      onPress: () => editor.setMode({ kind: 'settings' }),
    },
    { icon: Move, label: t('prepare.field.adjust'), onPress: () => editor.setMode({ kind: 'adjust' }) },
    { icon: Copy, label: t('prepare.field.duplicate'), onPress: () => editor.duplicateField(field) },
    ...(field.type === 'initials' && pages.length > 1 ? [everyPageAction] : []),
    { icon: Trash, label: t('prepare.field.delete'), onPress: () => editor.deleteField(field) },
  ];
  const width = actions.length * SIZES.touchTarget + 2 * TOOLBAR_PADDING;

  const positionStyle = useAnimatedStyle(() => {
    const frame = toViewportRect(transform.get(), rect);
    const yAbove = frame.y - FIELD_GAP - TOOLBAR_HEIGHT;
    const y = yAbove >= area.y ? yAbove : frame.y + frame.height + FIELD_GAP;
    return {
      opacity: preview.get() ? 0 : 1,
      transform: [
        { translateX: clampNumber(frame.x + (frame.width - width) / 2, area.x, area.x + area.width - width) },
        { translateY: clampNumber(y, area.y, area.y + area.height - TOOLBAR_HEIGHT) },
      ],
    };
  });

  return (
    <Animated.View role="toolbar" style={[styles.toolbar, positionStyle]}>
      {actions.map((action) => (
        <IconButton key={action.label} {...action} color="onHeader" iconSize={ICON_SIZES.md} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    top: 0,
    left: 0,
    flexDirection: 'row',
    paddingHorizontal: TOOLBAR_PADDING,
    borderRadius: RADII.lg,
    // It is drawn on the page, which stays white in dark mode.
    backgroundColor: LIGHT_COLORS.inverseSurface,
    boxShadow: SHADOWS.raised,
  },
});
