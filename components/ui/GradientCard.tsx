import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type ViewProps } from 'react-native';

import { SHADOWS } from '@/constants/shadows';
import { RADII } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';

export const DIAGONAL_GRADIENT = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };
const GRADIENT_COLORS = ['#11294D', '#1A4480', '#2560AE'] as const;

/** A navy card, the same in light and dark mode. Its text takes the `onHeader` colors. */
export function GradientCard({ children, style }: Pick<ViewProps, 'children' | 'style'>) {
  return (
    <LinearGradient colors={GRADIENT_COLORS} {...DIAGONAL_GRADIENT} style={[styles.card, style]}>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: SPACING.xl, borderRadius: RADII.xl, boxShadow: SHADOWS.raised },
});
