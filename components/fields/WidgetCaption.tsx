import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, Text, View } from 'react-native';

import { FONT_FAMILIES } from '@/constants/typography';
import type { Size } from '@/core/pdf/page-geometry';
import { clampNumber } from '@/services/viewer/rect-math';

const MAX_FONT_SIZE = 16;
const MIN_FONT_SIZE = 7;
/** The average width of a character, and the width of the icon with its spacing, in font sizes. */
const CHARACTER_WIDTH = 0.5;
const ICON_WIDTH = 2.4;

interface WidgetCaptionProps {
  icon: LucideIcon;
  text: string;
  color: string;
  /** The widget's upright size in page points. */
  size: Size;
  /** Layout points per page point. */
  scale: number;
}

/** An icon and text centered in a widget's box, which is its parent. A very small box gets only the icon. */
export function WidgetCaption({ icon: Icon, text, color, size, scale }: WidgetCaptionProps) {
  const width = size.width * scale;
  const height = size.height * scale;
  const fittingFontSize = Math.min(
    height * 0.7,
    7 + height * 0.18,
    width / (text.length * CHARACTER_WIDTH + ICON_WIDTH),
  );
  const fontSize = clampNumber(fittingFontSize, MIN_FONT_SIZE, MAX_FONT_SIZE);
  const hasText = height > fontSize && width > 2 * ICON_WIDTH * fontSize;
  const iconSize = Math.min(hasText ? fontSize * 1.15 : MAX_FONT_SIZE, width * 0.75, height * 0.75);

  return (
    <View style={[StyleSheet.absoluteFill, styles.caption, { gap: fontSize * 0.3 }]}>
      <View>
        <Icon size={iconSize} color={color} />
      </View>
      {hasText && (
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.text, { color, fontSize, lineHeight: fontSize * 1.25 }]}
        >
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  text: { flexShrink: 1, fontFamily: FONT_FAMILIES.semibold },
});
