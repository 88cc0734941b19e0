import { type StyleProp, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { FIXED_COLORS } from '@/constants/colors';
import type { VectorMark } from '@/core/pdf/document.type';

interface MarkImageProps {
  mark: VectorMark;
  color?: string;
  /** Must give the image a size. */
  style: StyleProp<ViewStyle>;
}

/** Draws the path that the PDF gets, centered and as large as fits. */
export function MarkImage({ mark, color = FIXED_COLORS.onPage, style }: MarkImageProps) {
  const { width, height, pathData } = mark;
  const strokeWidth = mark.strokeWidth ?? 0;
  const viewBox = [-strokeWidth / 2, -strokeWidth / 2, width + strokeWidth, height + strokeWidth].join(' ');
  const paint = mark.strokeWidth === null ? { fill: color } : { fill: 'none', stroke: color, strokeWidth };
  return (
    <View aria-hidden style={[style, { pointerEvents: 'none' }]}>
      <Svg width="100%" height="100%" viewBox={viewBox}>
        <Path d={pathData} strokeLinecap="round" strokeLinejoin="round" {...paint} />
      </Svg>
    </View>
  );
}
