import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { LIGHT_COLORS } from '@/constants/colors';

const { accent, controlBorder, page, primary, primaryTint, track } = LIGHT_COLORS;
const SVG_PROPS = { width: '100%', height: '100%', viewBox: '0 0 120 96', 'aria-hidden': true };
const SHEET_PROPS = { rx: 6, fill: page, stroke: track };

export function FilesArtwork() {
  return (
    <Svg {...SVG_PROPS}>
      <Rect {...SHEET_PROPS} width={52} height={68} transform="rotate(-10 52 50) translate(26 16)" />
      <G transform="rotate(4 66 48)" strokeLinecap="round" strokeLinejoin="round">
        <Rect {...SHEET_PROPS} width={54} height={72} transform="translate(39 12)" />
        <Path d="M48 25h22" stroke={primary} strokeWidth={4} />
        <Path d="M48 36h36M48 44h36M48 52h24" stroke={track} strokeWidth={3} />
        <Rect
          width={38}
          height={14}
          rx={3}
          fill={accent}
          fillOpacity={0.2}
          stroke={accent}
          transform="translate(47 62)"
        />
        <Path d="M52 72q4-10 6-3t6-1t6 0h9" fill="none" stroke={primary} strokeWidth={1.5} />
      </G>
    </Svg>
  );
}

export function PhotosArtwork() {
  return (
    <Svg {...SVG_PROPS}>
      <Rect {...SHEET_PROPS} width={68} height={54} transform="rotate(9 64 44) translate(30 17)" />
      <G transform="rotate(-5 57 52)">
        <Rect {...SHEET_PROPS} width={72} height={58} transform="translate(21 23)" />
        <Rect width={60} height={46} fill={primaryTint} transform="translate(27 29)" />
        <Circle cx={74} cy={41} r={6} fill={accent} />
        <Path d="M52 75l19-21l16 16v5z" fill={controlBorder} />
        <Path d="M27 75v-8l20-22l27 30z" fill={primary} />
      </G>
    </Svg>
  );
}
