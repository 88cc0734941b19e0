import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { RADII, SIZES } from '@/constants/sizes';
import { useTheme } from '@/hooks/use-theme';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon: Icon, tone = 'primary', size = SIZES.iconTile }: IconTileProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon size={size / 2} color={colors[tone]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.md },
});
