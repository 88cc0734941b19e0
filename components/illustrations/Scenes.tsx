import { Circle, G, Path, Rect } from 'react-native-svg';

import { SealShape } from '@/components/ui/Seal';
import { getSignerColor, LIGHT_COLORS } from '@/constants/colors';
import { useTheme } from '@/hooks/use-theme';

import {
  CardShape,
  FieldShape,
  PageShape,
  PaperPlaneShape,
  PhotoShape,
  ShieldShape,
  SignedPageShape,
} from './Shapes';

const { accent, border, headerTop, onHeaderSecondary, page, primary, track } = LIGHT_COLORS;

export function CardScene() {
  return (
    <G>
      <G transform="translate(128 24) rotate(5)">
        <SignedPageShape />
      </G>
      <G transform="translate(234 16) scale(0.64)">
        <SealShape />
      </G>
      <G transform="translate(34 98) rotate(-9)">
        <CardShape />
      </G>
    </G>
  );
}

export function PrepareScene() {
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

export function OfflineScene() {
  const { colors } = useTheme();
  return (
    <G>
      <G transform="translate(52 50) rotate(-5)">
        <SignedPageShape />
      </G>
      <G transform="translate(30 166)">
        <ShieldShape />
      </G>
      <Path
        d="M226 186c34-8 40-38 22-42s-22-16-12-34"
        stroke={colors.primary}
        strokeWidth={3}
        strokeDasharray="1 9"
      />
      <G transform="translate(214 34)">
        <PaperPlaneShape />
      </G>
    </G>
  );
}

export function ImportScene() {
  return (
    <G>
      <G transform="translate(58 44) rotate(-6)">
        <PageShape />
        <Path d="M19 90h112M19 104h54" stroke={border} strokeWidth={5} />
        <G transform="translate(19 134)">
          <FieldShape color={accent} />
        </G>
      </G>
      <G transform="translate(176 66) rotate(8)">
        <PhotoShape />
      </G>
    </G>
  );
}

export function OutboxScene() {
  const { colors } = useTheme();
  return (
    <G>
      <G stroke={onHeaderSecondary}>
        <Path d="M70 178l24-40a12 12 0 0 1 10-6h112a12 12 0 0 1 10 6l24 40v30H70z" fill={headerTop} />
        <Path d="M70 178h52l10 18h56l10-18h52v40a12 12 0 0 1-12 12H82a12 12 0 0 1-12-12z" fill={primary} />
      </G>
      <Path d="M146 213h28" stroke={onHeaderSecondary} strokeWidth={5} />
      <Path
        d="M126 120c-6-30 18-36 34-24s30 2 40-10"
        stroke={colors.primary}
        strokeWidth={3}
        strokeDasharray="1 9"
      />
      <G transform="translate(182 24)">
        <PaperPlaneShape />
      </G>
    </G>
  );
}

export function CertificateScene() {
  return (
    <G>
      <G transform="translate(52 70) rotate(-4)">
        <Rect width={208} height={144} rx={10} fill={page} stroke={track} />
        <Rect transform="translate(10 10)" width={188} height={124} rx={4} stroke={border} strokeWidth={2} />
        <Path d="M68 36h72" stroke={primary} strokeWidth={7} />
        <Path d="M36 60h136M52 74h104M44 112h56" stroke={border} strokeWidth={5} />
        <Path d="M146 124l-8 48 15-7 9 12 4-48zM178 124l8 48-15-7-9 12-4-48z" fill={primary} stroke={page} />
        <G transform="translate(132 86) scale(0.6)">
          <SealShape />
        </G>
      </G>
      <G transform="translate(232 34)">
        <ShieldShape />
      </G>
    </G>
  );
}
