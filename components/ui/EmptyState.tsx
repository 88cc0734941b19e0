import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { ICON_SIZES, RADII, SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  description?: string;
  tone?: Tone;
  action?: ButtonAction;
}

export function EmptyState({ icon: Icon, title, description, tone = 'primary', action }: EmptyStateProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.iconCircle, { backgroundColor: colors[`${tone}Tint`] }]}>
        <Icon size={ICON_SIZES.xl} strokeWidth={1.75} color={colors[tone]} />
      </View>
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      {description ? (
        <AppText color="textSecondary" align="center">
          {description}
        </AppText>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    width: '100%',
    maxWidth: SIZES.maxDialogWidth,
    padding: SPACING.xxl,
  },
  iconCircle: {
    alignSelf: 'center',
    marginBottom: SPACING.sm,
    padding: SPACING.xxl,
    borderRadius: RADII.pill,
  },
  action: { alignSelf: 'center', marginTop: SPACING.lg },
});
