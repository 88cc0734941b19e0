import PenLine from 'lucide-react-native/icons/pen-line';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MarkImage } from '@/components/appearance/MarkImage';
import { WidgetButton } from '@/components/fields/WidgetButton';
import { WidgetCaption } from '@/components/fields/WidgetCaption';
import { WidgetValue } from '@/components/fields/WidgetValue';
import { getOverlayFrame } from '@/components/viewer/overlay-frame';
import { LIGHT_COLORS, TINT_ALPHA } from '@/constants/colors';
import type { VectorMark } from '@/core/pdf/document.type';
import { isMarkType } from '@/services/signing/signing-fields';
import type { PageWidget } from '@/services/viewer/page-widgets';

const PALETTES = {
  own: { border: LIGHT_COLORS.accent, fill: LIGHT_COLORS.warningTint, text: LIGHT_COLORS.warning },
  unassigned: { border: LIGHT_COLORS.primary, fill: LIGHT_COLORS.primaryTint, text: LIGHT_COLORS.primary },
  invalid: { border: LIGHT_COLORS.error, fill: LIGHT_COLORS.errorTint, text: LIGHT_COLORS.error },
};
/** Appended to a six-digit color for 28% opacity. */
const FOCUS_RING_ALPHA = '47';

interface FillableWidgetProps {
  pageWidget: PageWidget;
  scale: number;
  /** Undefined while the field keeps the document's value. */
  enteredValue: string | undefined;
  mark: VectorMark | undefined;
  isFilled: boolean;
  isActive: boolean;
  isInvalid: boolean;
  onActivate: (pageWidget: PageWidget) => void;
}

/** Memoized, since a form can have hundreds on one page and a keystroke changes one. */
export const FillableWidget = memo(function FillableWidget(props: FillableWidgetProps) {
  const { pageWidget, scale, enteredValue, mark, isFilled, isActive, isInvalid, onActivate } = props;
  const { t } = useTranslation();
  const { field, widget, rect } = pageWidget;
  const isOwn = field.signerId !== null;
  const palette = isInvalid ? PALETTES.invalid : PALETTES[isOwn ? 'own' : 'unassigned'];
  const fillState = isFilled ? 'filled' : 'empty';
  const value = enteredValue ?? (field.isValueEdited ? field.value : undefined);
  // The page below still shows the value that is in the file.
  const isOpaque = value !== undefined || isMarkType(field.type);

  return (
    <WidgetButton
      label={t(`sign.field.${isInvalid ? 'invalid' : fillState}`, { label: field.label })}
      onActivate={() => onActivate(pageWidget)}
      style={[
        getOverlayFrame(rect, scale),
        styles.widget,
        {
          borderColor: palette.border,
          backgroundColor: isOpaque ? palette.fill : palette.border + TINT_ALPHA,
        },
        (isOwn || isActive || isInvalid) && styles.outlined,
        isOpaque && isFilled && !isInvalid && styles.filled,
        isActive && {
          boxShadow: `0 0 0 1px ${palette.border}, 0 0 0 4px ${palette.border}${FOCUS_RING_ALPHA}`,
        },
      ]}
    >
      {mark && <MarkImage mark={mark} style={styles.mark} />}
      {!mark && isMarkType(field.type) && (
        <WidgetCaption
          icon={PenLine}
          text={t(`sign.mark.${field.type}.prompt`)}
          color={palette.text}
          size={rect}
          scale={scale}
        />
      )}
      {value !== undefined && (
        <WidgetValue field={field} value={value} onValue={widget.onValue} size={rect} scale={scale} />
      )}
    </WidgetButton>
  );
});

const styles = StyleSheet.create({
  widget: { borderRadius: 3 },
  outlined: { borderWidth: 1 },
  filled: { backgroundColor: LIGHT_COLORS.page },
  mark: { position: 'absolute', top: '8%', bottom: '8%', left: '4%', right: '4%' },
});
