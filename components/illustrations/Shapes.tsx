import { Circle, G, Path, Rect } from 'react-native-svg';

import { LIGHT_COLORS } from '@/constants/colors';

// Pages and cards are physical objects, so they keep their colors in dark mode.
const {
  accent,
  accentHighlight,
  border,
  controlBorder,
  onHeaderSecondary,
  page,
  primary,
  primaryTint,
  success,
  track,
  warning,
} = LIGHT_COLORS;

/** Draws a 150 × 196 page whose lower half is empty. */
export function PageShape() {
  return (
    <G>
      <Rect width={150} height={196} rx={10} fill={page} stroke={track} />
      <Path d="M20 26h62" stroke={primary} strokeWidth={7} />
      <Path d="M19 48h112M19 62h112M19 76h76" stroke={border} strokeWidth={5} />
    </G>
  );
}

export function SignedPageShape() {
  return (
    <G>
      <PageShape />
      <Path d="M19 90h112M19 104h54" stroke={border} strokeWidth={5} />
      <Path
        d="M56 162c10-10 19-32 14-34s-6 32 0 32c5 0 7-14 11-14s-1 13 4 13 6-10 10-10 2 9 7 9c7 0 14-5 24-8"
        stroke={primary}
        strokeWidth={2.5}
      />
      <Path d="M52 171h79" stroke={track} strokeWidth={2} />
    </G>
  );
}

export function FieldShape({ color }: { color: string }) {
  return (
    <G stroke={color} strokeWidth={2}>
      <Rect width={112} height={34} rx={6} fill={page} />
      <Rect width={112} height={34} rx={6} fill={color} fillOpacity={0.12} />
      <Path d="M12 23c5-3 9-12 6-13s-3 13 1 13c3 0 3-6 6-6s1 5 8 4" />
      <Path d="M46 17h50" strokeWidth={5} strokeOpacity={0.45} />
    </G>
  );
}

/** 104 × 156. */
export function CardShape() {
  return (
    <G>
      <Rect width={104} height={156} rx={12} fill={primary} stroke={onHeaderSecondary} />
      <Rect transform="translate(13 15)" width={42} height={50} rx={6} fill={onHeaderSecondary} />
      <Circle cx={34} cy={34} r={9} fill={primary} />
      <Path d="M19 60a15 14 0 0 1 30 0z" fill={primary} />
      <Path d="M67 22h23M67 34h15M15 80h62M15 92h38" stroke={onHeaderSecondary} strokeWidth={5} />
      <Rect transform="translate(37 110)" width={30} height={32} rx={6} fill={accentHighlight} />
      <Path
        d="M47 111v30M57 111v30M38 121h9M38 131h9M57 121h9M57 131h9"
        stroke={warning}
        strokeOpacity={0.5}
      />
    </G>
  );
}

/** 124 × 100. */
export function PhotoShape() {
  return (
    <G>
      <Rect width={124} height={100} rx={10} fill={page} stroke={track} />
      <Rect transform="translate(10 10)" width={104} height={80} fill={primaryTint} />
      <Circle cx={90} cy={32} r={10} fill={accentHighlight} />
      <Path d="M54 90l32-36 28 28v8z" fill={controlBorder} />
      <Path d="M10 90V76l34-38 48 52z" fill={primary} />
    </G>
  );
}

/** 56 × 70. */
export function ShieldShape() {
  return (
    <G stroke={page}>
      <Path
        d="M28 0c9 8 18 10 28 10v24c0 20-13 30-28 36C13 64 0 54 0 34V10c10 0 19-2 28-10z"
        fill={success}
        strokeWidth={3}
      />
      <Path d="m17 35 8 8 15-16" strokeWidth={5} />
    </G>
  );
}

/** 82 × 82. */
export function PaperPlaneShape() {
  return (
    <G>
      <Path d="M82 0 0 38l30 14 18 30z" fill={accentHighlight} />
      <Path d="M82 0 30 52l18 30z" fill={accent} />
    </G>
  );
}
