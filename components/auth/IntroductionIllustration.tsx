import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { SealShape } from '@/components/ui/Seal';
import { getSignerColor, LIGHT_COLORS } from '@/constants/colors';
import { useTheme } from '@/hooks/use-theme';

// Pages and cards are physical objects, so they keep their colors in dark mode.
const { accent, accentHighlight, border, onHeaderSecondary, page, primary, success, track, warning } =
  LIGHT_COLORS;

const SCENES = { card: CardScene, prepare: PrepareScene, offline: OfflineScene };

export function IntroductionIllustration({ topic, height }: { topic: keyof typeof SCENES; height: number }) {
  const { colors } = useTheme();
  const Scene = SCENES[topic];
  return (
    <Svg aria-hidden width="100%" height={height} viewBox="0 0 320 280">
      <Circle cx={160} cy={134} r={128} fill={colors.primaryTint} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Scene />
      </G>
    </Svg>
  );
}

/** Draws a 150 × 196 page whose lower half is empty. */
function PageShape() {
  return (
    <G>
      <Rect width={150} height={196} rx={10} fill={page} stroke={track} />
      <Path d="M20 26h62" stroke={primary} strokeWidth={7} />
      <Path d="M19 48h112M19 62h112M19 76h76" stroke={border} strokeWidth={5} />
    </G>
  );
}

function SignedPageShape() {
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

function CardScene() {
  return (
    <G>
      <G transform="translate(128 24) rotate(5)">
        <SignedPageShape />
      </G>
      <G transform="translate(234 16) scale(0.64)">
        <SealShape />
      </G>
      <G transform="translate(34 98) rotate(-9)">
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
    </G>
  );
}

function FieldShape({ color }: { color: string }) {
  return (
    <G stroke={color} strokeWidth={2}>
      <Rect width={112} height={34} rx={6} fill={page} />
      <Rect width={112} height={34} rx={6} fill={color} fillOpacity={0.12} />
      <Path d="M12 23c5-3 9-12 6-13s-3 13 1 13c3 0 3-6 6-6s1 5 8 4" />
      <Path d="M46 17h50" strokeWidth={5} strokeOpacity={0.45} />
    </G>
  );
}

function PrepareScene() {
  return (
    <G>
      <G transform="translate(92 34)">
        <PageShape />
      </G>
      <G transform="translate(110 128)">
        <FieldShape color={getSignerColor(1)} />
      </G>
      <G transform="translate(152 184) rotate(-5)">
        <FieldShape color={getSignerColor(2)} />
        <Circle r={5} fill={page} stroke={getSignerColor(2)} strokeWidth={2} />
        <Circle cx={112} cy={34} r={22} fill={accent} fillOpacity={0.3} />
        <Circle cx={112} cy={34} r={12} fill={accent} />
      </G>
      {[1, 2, 3].map((order) => (
        <G key={order} transform={`translate(58 ${42 + order * 44})`}>
          <Circle r={18} fill={getSignerColor(order)} stroke={page} strokeWidth={2} />
          <Circle cy={-5} r={5} fill={page} />
          <Path d="M-9 10a9 8 0 0 1 18 0z" fill={page} />
        </G>
      ))}
    </G>
  );
}

function OfflineScene() {
  const { colors } = useTheme();
  return (
    <G>
      <G transform="translate(52 50) rotate(-5)">
        <SignedPageShape />
      </G>
      <Path
        d="M58 166c9 8 18 10 28 10v24c0 20-13 30-28 36-15-6-28-16-28-36v-24c10 0 19-2 28-10z"
        fill={success}
        stroke={page}
        strokeWidth={3}
      />
      <Path d="m47 201 8 8 15-16" stroke={page} strokeWidth={5} />
      <Path
        d="M226 186c34-8 40-38 22-42s-22-16-12-34"
        stroke={colors.primary}
        strokeWidth={3}
        strokeDasharray="1 9"
      />
      <Path d="m296 34-82 38 30 14 18 30z" fill={accentHighlight} />
      <Path d="m296 34-52 52 18 30z" fill={accent} />
    </G>
  );
}
