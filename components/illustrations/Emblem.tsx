import { StyleSheet } from 'react-native';
import Svg, { Circle, Ellipse, G } from 'react-native-svg';

import { SealShape } from '@/components/ui/Seal';
import { FIXED_COLORS } from '@/constants/colors';

const ELLIPSE_COUNT = 21;
const ELLIPSE_ANGLES = Array.from({ length: ELLIPSE_COUNT }, (_, index) => (index * 180) / ELLIPSE_COUNT);

/** The seal inside a guilloche rosette, for a navy background. It fills its parent. */
export function Emblem() {
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="-110 -110 220 220" style={StyleSheet.absoluteFill}>
      <G fill="none" stroke={FIXED_COLORS.onHeader} strokeOpacity={0.2} strokeWidth={0.5}>
        <Circle r={108} />
        {ELLIPSE_ANGLES.map((angle) => (
          <Ellipse key={angle} rx={104} ry={56} transform={`rotate(${angle})`} />
        ))}
      </G>
      <G transform="translate(-50 -50)">
        <SealShape />
      </G>
    </Svg>
  );
}
