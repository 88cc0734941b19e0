import Svg, { Circle, G } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';

import { CardScene, CertificateScene, ImportScene, OfflineScene, OutboxScene, PrepareScene } from './Scenes';

const SCENES = {
  card: CardScene,
  certificate: CertificateScene,
  import: ImportScene,
  offline: OfflineScene,
  outbox: OutboxScene,
  prepare: PrepareScene,
};

export type IllustrationName = keyof typeof SCENES;

export function Illustration({ name, height }: { name: IllustrationName; height: number }) {
  const { colors } = useTheme();
  const Scene = SCENES[name];
  return (
    <Svg aria-hidden width="100%" height={height} viewBox="0 0 320 280">
      <Circle cx={160} cy={134} r={128} fill={colors.primaryTint} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Scene />
      </G>
    </Svg>
  );
}
