import Check from 'lucide-react-native/icons/check';
import { StyleSheet, Text, View } from 'react-native';

import { FIXED_COLORS } from '@/constants/colors';
import { RADII } from '@/constants/sizes';
import { FONT_FAMILIES } from '@/constants/typography';
import type { Size } from '@/core/pdf/page-geometry';
import type { FieldRecord } from '@/types/package-content.type';

/** Both in page points. */
const MAX_FONT_SIZE = 12;
const TEXT_PADDING = 2;
const LINE_HEIGHT_RATIO = 1.2;

interface WidgetValueProps {
  field: Pick<FieldRecord, 'type' | 'options' | 'isMultiline'>;
  value: string;
  /** The widget's `onValue`. */
  onValue: string | null;
  /** The widget's upright size in page points. */
  size: Size;
  /** Layout points per page point. */
  scale: number;
}

/** Previews a value that is not in the PDF yet. It fills its parent, which is the widget's box. */
export function WidgetValue({ field, value, onValue, size, scale }: WidgetValueProps) {
  if (value === '') return null;

  if (field.type === 'checkbox' || field.type === 'radio') {
    if (value !== onValue) return null;
    const sideLength = Math.min(size.width, size.height) * scale;
    return (
      <View style={[StyleSheet.absoluteFill, styles.mark]}>
        {field.type === 'checkbox' ? (
          <Check size={sideLength * 0.8} strokeWidth={3} color={FIXED_COLORS.onPage} />
        ) : (
          <View style={[styles.dot, { width: sideLength / 2, height: sideLength / 2 }]} />
        )}
      </View>
    );
  }

  const fontSize = Math.max(1, Math.min(MAX_FONT_SIZE, size.height * 0.75) * scale);
  return (
    <View style={[StyleSheet.absoluteFill, styles.textBox, !field.isMultiline && styles.singleLine]}>
      <Text
        allowFontScaling={false}
        numberOfLines={field.isMultiline ? undefined : 1}
        style={[
          styles.text,
          { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO, paddingHorizontal: TEXT_PADDING * scale },
        ]}
      >
        {field.options.find((option) => option.value === value)?.label ?? value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center' },
  dot: { borderRadius: RADII.pill, backgroundColor: FIXED_COLORS.onPage },
  textBox: { overflow: 'hidden' },
  singleLine: { justifyContent: 'center' },
  text: { fontFamily: FONT_FAMILIES.regular, color: FIXED_COLORS.onPage },
});
