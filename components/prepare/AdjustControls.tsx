import FoldHorizontal from 'lucide-react-native/icons/fold-horizontal';
import FoldVertical from 'lucide-react-native/icons/fold-vertical';
import UnfoldHorizontal from 'lucide-react-native/icons/unfold-horizontal';
import UnfoldVertical from 'lucide-react-native/icons/unfold-vertical';
import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { ARROW_DIRECTIONS } from '@/components/viewer/ScrollButtons';
import { ICON_SIZES, RADII } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import type { Point } from '@/core/pdf/page-geometry';
import type { PrepareEditor } from '@/hooks/prepare/use-prepare-editor';
import { createThemedStyles } from '@/hooks/use-theme';
import { getSizeLimits } from '@/services/prepare/field-sizes';
import { moveRect, resizeRect } from '@/services/prepare/rect-dragging';
import type { PageWidget } from '@/services/viewer/page-widgets';

/** In page points. */
const STEP_LENGTHS = { small: 2, large: 18 };
const STEP_SIZES = ['small', 'large'] as const;

const RESIZE_DIRECTIONS = [
  { name: 'narrower', icon: FoldHorizontal, x: -1, y: 0 },
  { name: 'wider', icon: UnfoldHorizontal, x: 1, y: 0 },
  { name: 'shorter', icon: FoldVertical, x: 0, y: -1 },
  { name: 'taller', icon: UnfoldVertical, x: 0, y: 1 },
] as const;

function ButtonRow({ label, children }: PropsWithChildren<{ label: string }>) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <AppText variant="smallStrong" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      {children}
    </View>
  );
}

/** Buttons that move and resize the selected field: for exact placement, and for anyone who cannot drag. */
export function AdjustControls({
  editor,
  selectedWidget: { field, rect },
}: {
  editor: PrepareEditor;
  selectedWidget: PageWidget;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [stepSize, setStepSize] = useState<(typeof STEP_SIZES)[number]>('small');
  const bounds = { pageSize: editor.viewport.layout.pageSize, otherRects: [], snapDistance: 0 };
  const buttonProps = { color: 'primary', iconSize: ICON_SIZES.md, style: styles.button } as const;
  const mergeKey = `adjust:${field.name}`;
  const getOffset = ({ x, y }: Point) => ({ x: x * STEP_LENGTHS[stepSize], y: y * STEP_LENGTHS[stepSize] });

  function moveByStep(direction: Point) {
    editor.moveField(field.name, moveRect(rect, getOffset(direction), bounds).rect, mergeKey);
  }

  function resizeByStep(direction: Point) {
    const result = resizeRect(rect, { x: 1, y: 1 }, getOffset(direction), getSizeLimits(field.type), bounds);
    editor.moveField(field.name, result.rect, mergeKey);
  }

  return (
    <View style={styles.controls}>
      <ButtonRow label={t('prepare.adjust.position')}>
        {ARROW_DIRECTIONS.map(({ name, icon, ...direction }) => (
          <IconButton
            key={name}
            {...buttonProps}
            icon={icon}
            label={t(`prepare.adjust.move.${name}`)}
            onPress={() => moveByStep(direction)}
          />
        ))}
      </ButtonRow>
      <ButtonRow label={t('prepare.adjust.size')}>
        {RESIZE_DIRECTIONS.map(({ name, icon, ...direction }) => (
          <IconButton
            key={name}
            {...buttonProps}
            icon={icon}
            label={t(`prepare.adjust.${name}`)}
            onPress={() => resizeByStep(direction)}
          />
        ))}
      </ButtonRow>
      <SegmentedControl
        label={t('prepare.adjust.stepSize')}
        options={STEP_SIZES.map((value) => ({ value, label: t(`prepare.adjust.${value}Steps`) }))}
        value={stepSize}
        onValueChange={setStepSize}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  controls: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1.2 },
  button: { flex: 1, borderRadius: RADII.md, backgroundColor: colors.primaryTint },
}));
