import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { ICON_SIZES, RADII } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const TONE_ICONS = {
  neutral: Info,
  primary: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};

interface BannerProps {
  title: string;
  description?: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** `strip` is the thin full-width form for the `banner` of a `Screen`. */
  variant?: 'card' | 'strip';
  action?: { label: string; onPress: () => void };
}

export function Banner({
  title,
  description,
  tone = 'primary',
  icon: Icon = TONE_ICONS[tone],
  variant = 'card',
  action,
}: BannerProps) {
  const { colors } = useTheme();
  const isCard = variant === 'card';
  useAnnouncement(tone === 'error' ? title : undefined);

  const actionButton = action && (
    <Touchable
      onPress={action.onPress}
      style={[styles.action, isCard ? styles.cardAction : styles.stripAction]}
    >
      <AppText variant="smallStrong" color={tone} style={styles.actionLabel}>
        {action.label}
      </AppText>
    </Touchable>
  );

  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.banner, styles[variant], { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon
        size={isCard ? ICON_SIZES.xl : ICON_SIZES.sm}
        strokeWidth={isCard ? 1.75 : 2}
        color={colors[tone]}
      />
      <View style={styles.text}>
        <AppText variant={isCard ? 'bodyStrong' : 'smallStrong'} color={tone}>
          {title}
        </AppText>
        {description ? (
          <AppText variant="small" color={tone}>
            {description}
          </AppText>
        ) : null}
        {isCard && actionButton}
      </View>
      {!isCard && actionButton}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.lg },
  card: { gap: SPACING.md, paddingVertical: SPACING.lg, borderRadius: RADII.lg },
  strip: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  text: { flex: 1 },
  action: { justifyContent: 'center' },
  cardAction: { alignSelf: 'flex-start', marginBottom: -SPACING.md, paddingVertical: SPACING.md },
  stripAction: { alignItems: 'flex-end', marginVertical: -SPACING.sm },
  actionLabel: { textDecorationLine: 'underline' },
});
