import { Circle, G, Path, Rect } from 'react-native-svg';

import { LIGHT_COLORS } from '@/constants/colors';
import { useTheme } from '@/hooks/use-theme';

/** An upright ID card of 64 by 100 units, with its origin at the top left. It is white in both themes. */
export function CardShape({ transform }: { transform: string }) {
  return (
    <G transform={transform}>
      <Rect
        width={64}
        height={100}
        rx={7}
        fill={LIGHT_COLORS.surface}
        stroke={LIGHT_COLORS.track}
        strokeWidth={1.5}
      />
      <Rect transform="translate(8 9)" width={26} height={31} rx={4} fill={LIGHT_COLORS.primaryTint} />
      <Circle cx={21} cy={21} r={5.5} fill={LIGHT_COLORS.primary} />
      <Path d="M11 40v-2a10 9 0 0 1 20 0v2z" fill={LIGHT_COLORS.primary} />
      <Path
        d="M41 13h14M41 21h14M41 29h8M10 58h26"
        stroke={LIGHT_COLORS.track}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
      <Path d="M10 49h40" stroke={LIGHT_COLORS.primary} strokeWidth={4} strokeLinecap="round" />
      <Rect
        transform="translate(22 69)"
        width={20}
        height={22}
        rx={4}
        fill={LIGHT_COLORS.accentHighlight}
        stroke={LIGHT_COLORS.accent}
      />
      <Path d="M29 69v22M35 69v22M22 76h7M22 84h7M35 76h7M35 84h7" stroke={LIGHT_COLORS.accent} />
    </G>
  );
}

/** A phone of 72 by 132 units that shows a document, with its origin at the top left. */
export function PhoneShape({ transform }: { transform: string }) {
  const { colors } = useTheme();
  return (
    <G transform={transform}>
      <Rect width={72} height={132} rx={14} fill={colors.headerTop} stroke={colors.primary} strokeWidth={2} />
      <Rect transform="translate(5 5)" width={62} height={122} rx={10} fill={colors.headerBottom} />
      <Rect transform="translate(27 9)" width={18} height={5} rx={2.5} fill={colors.headerTop} />
      <Rect transform="translate(14 32)" width={44} height={60} rx={4} fill={colors.page} />
      <Path
        d="M22 42h28M22 50h28M22 58h16"
        stroke={LIGHT_COLORS.track}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Path
        d="M21 81c5-14 9-13 7-4s5-7 8-3 5 2 15 0"
        fill="none"
        stroke={LIGHT_COLORS.primary}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Rect transform="translate(14 102)" width={44} height={12} rx={6} fill={colors.accent} />
    </G>
  );
}
