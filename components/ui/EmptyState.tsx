import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Illustration, type IllustrationName } from '@/components/illustrations/Illustration';
import type { Tone } from '@/constants/colors';
import { ICON_SIZES, RADII, SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';

const ILLUSTRATION_HEIGHT_RATIO = 0.22;
/** Makes a long title wrap into two similar lines. */
const MAX_TITLE_WIDTH = 280;

/** An illustration is for a list that has no items yet. Errors and empty filters take an icon. */
type ArtworkProps = { icon: LucideIcon; tone?: Tone } | { illustration: IllustrationName };

type EmptyStateProps = ArtworkProps & { title: string; description?: string; action?: ButtonAction };

function Artwork(props: ArtworkProps) {
  const { colors } = useTheme();
  const windowHeight = useWindowDimensions().height;
  if ('illustration' in props) {
    return <Illustration name={props.illustration} height={windowHeight * ILLUSTRATION_HEIGHT_RATIO} />;
  }

  const { icon: Icon, tone = 'primary' } = props;
  return (
    <View style={[styles.iconCircle, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon size={ICON_SIZES.xl} strokeWidth={1.75} color={colors[tone]} />
    </View>
  );
}

export function EmptyState({ title, description, action, ...artworkProps }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <Artwork {...artworkProps} />
      <AppText role="heading" variant="heading" align="center" style={styles.title}>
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
  title: { alignSelf: 'center', maxWidth: MAX_TITLE_WIDTH },
  action: { alignSelf: 'center', marginTop: SPACING.lg },
});
