import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { TRANSITION_DURATION_MS } from '@/constants/motion';
import { RADII } from '@/constants/sizes';
import { createThemedStyles } from '@/hooks/use-theme';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  progress: number;
  /** `strip` is the thin amber form for the `banner` of a `Screen`. `onGradient` is for a `GradientCard`. */
  variant?: 'rounded' | 'strip' | 'onGradient';
}

export function ProgressBar({ label, progress, variant = 'rounded' }: ProgressBarProps) {
  const styles = useStyles();
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: withTiming(progress, { duration: TRANSITION_DURATION_MS }) }],
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={[styles.track, styles[variant]]}
    >
      <Animated.View style={[styles.fill, variant !== 'rounded' && styles.accentFill, fillStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { alignSelf: 'stretch', overflow: 'hidden', backgroundColor: colors.track },
  rounded: { height: 6, borderRadius: RADII.pill },
  strip: { height: 4 },
  onGradient: { height: 6, borderRadius: RADII.pill, backgroundColor: colors.headerControl },
  fill: { flex: 1, transformOrigin: 'left', backgroundColor: colors.primary },
  accentFill: { backgroundColor: colors.accent },
}));
