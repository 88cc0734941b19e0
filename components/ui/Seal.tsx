import { useId } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { FIXED_COLORS, LIGHT_COLORS } from '@/constants/colors';

const EDGE_PATH =
  'M59.6 8.1A11 11 0 0 1 76.8 16.4A11 11 0 0 1 88.7 31.3A11 11 0 0 1 93 50A11 11 0 0 1 88.7 68.7A11 11 0 0 1 76.8 83.6A11 11 0 0 1 59.6 91.9A11 11 0 0 1 40.4 91.9A11 11 0 0 1 23.2 83.6A11 11 0 0 1 11.3 68.7A11 11 0 0 1 7 50A11 11 0 0 1 11.3 31.3A11 11 0 0 1 23.2 16.4A11 11 0 0 1 40.4 8.1A11 11 0 0 1 59.6 8.1Z';
const SIGNATURE_PATH =
  'M54 39C56 31 47 29 40 36C33 43 29 58 37 61C43 63 49 55 53 49C52 55 53 59 57 57C60 55 61 52 63 53C65 55 67 56 72 52';
const UNDERLINE_PATH = 'M38 69C46 67 55 66 65 66';

/** The app's mark, as in assets/icon.svg. */
export function Seal({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <SealShape />
    </Svg>
  );
}

/** Draws the seal in a 100 × 100 box of the enclosing SVG. */
export function SealShape() {
  const gradientId = useId();
  return (
    <G>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
          <Stop offset={0} stopColor={FIXED_COLORS.accentHighlight} />
          <Stop offset={0.7} stopColor={FIXED_COLORS.accent} />
        </LinearGradient>
      </Defs>
      <Path d={EDGE_PATH} fill={`url(#${gradientId})`} />
      <G fill="none" stroke={LIGHT_COLORS.headerTop} strokeLinecap="round" strokeLinejoin="round">
        <Circle cx={50} cy={50} r={34} strokeWidth={1.5} strokeOpacity={0.3} />
        <Path d={SIGNATURE_PATH} strokeWidth={4} />
        <Path d={UNDERLINE_PATH} strokeWidth={2.5} />
      </G>
    </G>
  );
}
