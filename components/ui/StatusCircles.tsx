import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import type { Tone } from '@/constants/colors';
import { TRANSITION_DURATION_MS } from '@/constants/motion';
import { ICON_SIZES, RADII } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { useTheme } from '@/hooks/use-theme';

export function StatusCircles({ icon: Icon, tone }: { icon: LucideIcon; tone: Tone }) {
  const { colors } = useTheme();
  // The warning color is a brown that is meant for text.
  const isWarning = tone === 'warning';
  return (
    <View style={[styles.outerCircle, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Animated.View
        entering={ZoomIn.duration(TRANSITION_DURATION_MS)}
        style={[styles.innerCircle, { backgroundColor: isWarning ? colors.accent : colors[tone] }]}
      >
        <Icon size={ICON_SIZES.xl} color={isWarning ? colors.onAccent : colors.onPrimary} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  outerCircle: { alignSelf: 'center', padding: SPACING.md, borderRadius: RADII.pill },
  innerCircle: { padding: SPACING.lg, borderRadius: RADII.pill },
});
