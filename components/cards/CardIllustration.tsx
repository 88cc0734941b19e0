import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { DARK_COLORS } from '@/constants/colors';
import { useTheme } from '@/hooks/use-theme';

import { CardShape, PhoneShape } from './CardArtwork';

export type CardScene = 'unplugged' | 'empty' | 'inserted' | 'tap';

const VIEW_BOX = { width: 280, height: 210 };
const WINDOW_HEIGHT_FRACTION = 0.25;
const LINE_STYLE = { fill: 'none', strokeWidth: 4, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

function ReaderScene({ scene }: { scene: Exclude<CardScene, 'tap'> }) {
  const { colors } = useTheme();
  const plugTop = scene === 'unplugged' ? 166 : 144;
  const lightColors = {
    unplugged: colors.controlBorder,
    empty: colors.accent,
    inserted: DARK_COLORS.success,
  };
  return (
    <>
      <Path
        d={`M76 ${plugTop + 20}V188q0 16 16 16h92q16 0 16-16v-12`}
        stroke={colors.controlBorder}
        {...LINE_STYLE}
      />
      <Rect transform={`translate(71 ${plugTop})`} width={10} height={9} rx={2} fill={colors.controlBorder} />
      <Rect
        transform={`translate(67 ${plugTop + 6})`}
        width={18}
        height={17}
        rx={4}
        fill={scene === 'unplugged' ? colors.accent : colors.primary}
      />
      <PhoneShape transform="translate(40 17)" />
      {scene === 'unplugged' && <Path d="M52 182v-20m-7 7 7-7 7 7" stroke={colors.accent} {...LINE_STYLE} />}
      {scene === 'empty' && <Path d="M252 74v34m-8-8 8 8 8-8" stroke={colors.accent} {...LINE_STYLE} />}
      <Rect transform="translate(160 128)" width={80} height={12} rx={4} fill={colors.controlBorder} />
      <CardShape transform={`translate(168 ${scene === 'inserted' ? 66 : 17})`} />
      <Rect
        transform="translate(150 134)"
        width={100}
        height={46}
        rx={12}
        fill={colors.headerTop}
        stroke={colors.primary}
        strokeWidth={2}
      />
      <Path d="M166 157h34" stroke={colors.headerControl} {...LINE_STYLE} />
      <Circle cx={232} cy={157} r={5} fill={lightColors[scene]} />
    </>
  );
}

function TapScene() {
  const { colors } = useTheme();
  return (
    <>
      <CardShape transform="translate(166 8) rotate(18)" />
      <PhoneShape transform="translate(88 62)" />
      <G stroke={colors.accent} {...LINE_STYLE}>
        <Path d="M78 72a22 22 0 0 1 20-20" />
        <Path d="M65 68a34 34 0 0 1 29-29" opacity={0.7} />
        <Path d="M52 64a46 46 0 0 1 38-38" opacity={0.4} />
      </G>
    </>
  );
}

export function CardIllustration({ scene }: { scene: CardScene }) {
  const { colors } = useTheme();
  const height = Math.min(VIEW_BOX.height, useWindowDimensions().height * WINDOW_HEIGHT_FRACTION);
  const width = (height * VIEW_BOX.width) / VIEW_BOX.height;
  return (
    <View aria-hidden>
      <Svg width={width} height={height} viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
        <Circle cx={140} cy={105} r={100} fill={colors.primaryTint} />
        {scene === 'tap' ? <TapScene /> : <ReaderScene scene={scene} />}
      </Svg>
    </View>
  );
}
