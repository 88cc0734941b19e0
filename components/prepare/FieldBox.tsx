import { memo, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { WidgetButton } from '@/components/fields/WidgetButton';
import { getOverlayFrame } from '@/components/viewer/overlay-frame';
import type { FormWidget, PageGeometry } from '@/core/pdf/document.type';
import { type DisplayRect, toDisplayRect } from '@/core/pdf/page-geometry';
import type { FieldDrag } from '@/hooks/prepare/use-field-drag';
import type { NamedSigner } from '@/services/prepare/signer-name';
import type { FieldRecord } from '@/types/package-content.type';

import { getFieldColors } from './field-colors';
import { FieldContent } from './FieldContent';

interface MovableFrameProps extends PropsWithChildren {
  fieldName: string;
  rect: DisplayRect;
  scale: number;
  preview: FieldDrag['preview'];
}

function MovableFrame({ fieldName, rect, scale, preview, children }: MovableFrameProps) {
  const frameStyle = useAnimatedStyle(() => {
    const dragPreview = preview.get();
    return getOverlayFrame(dragPreview?.fieldName === fieldName ? dragPreview.rect : rect, scale);
  });
  return <Animated.View style={frameStyle}>{children}</Animated.View>;
}

interface FieldBoxProps {
  field: FieldRecord;
  widget: FormWidget;
  signer: NamedSigner | undefined;
  page: PageGeometry;
  scale: number;
  isSelected: boolean;
  preview: FieldDrag['preview'];
  onActivate: (field: FieldRecord) => void;
}

/** Memoized, since a form can have hundreds on one page and an edit changes few of them. */
export const FieldBox = memo(function FieldBox({
  field,
  widget,
  signer,
  page,
  scale,
  isSelected,
  preview,
  onActivate,
}: FieldBoxProps) {
  const { t } = useTranslation();
  const rect = toDisplayRect(page, widget.rect);
  const status = signer?.name ?? t(field.isLocked ? 'prepare.field.locked' : 'prepare.field.unassigned');

  const button = (
    <WidgetButton
      label={`${field.label}, ${status}`}
      onActivate={() => onActivate(field)}
      style={[
        field.isNew ? styles.newField : getOverlayFrame(rect, scale),
        !field.isLocked && [getFieldColors(signer), signer ? styles.assigned : styles.unassigned],
        isSelected && styles.selected,
      ]}
    >
      {!field.isLocked && (
        <FieldContent field={field} onValue={widget.onValue} signer={signer} size={rect} scale={scale} />
      )}
    </WidgetButton>
  );
  if (!field.isNew) return button;
  return (
    // An animated style follows new props a frame late, but a new view has them in the commit that rescales the page overlay.
    <MovableFrame key={scale} fieldName={field.name} rect={rect} scale={scale} preview={preview}>
      {button}
    </MovableFrame>
  );
});

const styles = StyleSheet.create({
  newField: { flex: 1, borderRadius: 3 },
  assigned: { borderWidth: 1 },
  unassigned: { borderWidth: StyleSheet.hairlineWidth, borderColor: 'rgba(71, 85, 105, 0.35)' },
  selected: { borderWidth: 2 },
});
