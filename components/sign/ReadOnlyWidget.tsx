import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { WidgetValue } from '@/components/fields/WidgetValue';
import { getOverlayFrame } from '@/components/viewer/overlay-frame';
import { LIGHT_COLORS } from '@/constants/colors';
import type { PageWidget } from '@/services/viewer/page-widgets';

interface ReadOnlyWidgetProps {
  pageWidget: PageWidget;
  scale: number;
  /** What signing will write in this field. */
  pendingValue?: string;
}

/** The gray outline of a field that the signer cannot edit. */
export const ReadOnlyWidget = memo(function ReadOnlyWidget({
  pageWidget,
  scale,
  pendingValue,
}: ReadOnlyWidgetProps) {
  const { field, widget, rect } = pageWidget;
  const value = pendingValue ?? (field.isValueEdited ? field.value : undefined);
  return (
    <View style={[getOverlayFrame(rect, scale), styles.outline, value !== undefined && styles.cover]}>
      {value !== undefined && (
        <WidgetValue field={field} value={value} onValue={widget.onValue} size={rect} scale={scale} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  outline: { borderWidth: 1, borderColor: LIGHT_COLORS.track, borderRadius: 3 },
  cover: { backgroundColor: LIGHT_COLORS.neutralTint },
});
