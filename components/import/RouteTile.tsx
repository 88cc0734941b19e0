import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { RADII } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { useIsTablet } from '@/hooks/use-is-tablet';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

interface RouteTileProps {
  title: string;
  description: string;
  artwork: ReactNode;
  isLoading: boolean;
  onPress: () => void;
}

export function RouteTile({ title, description, artwork, isLoading, onPress }: RouteTileProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const isTablet = useIsTablet();
  return (
    <Card aria-busy={isLoading} onPress={onPress} style={styles.tile}>
      <View style={[styles.artwork, isTablet && styles.tabletArtwork]}>
        {isLoading ? <ActivityIndicator aria-hidden size="large" color={colors.primary} /> : artwork}
      </View>
      <View style={styles.text}>
        <AppText variant="subheading">{title}</AppText>
        <AppText variant="small" color="textSecondary">
          {description}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { flex: 1, gap: 0, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.xs },
  artwork: {
    justifyContent: 'center',
    height: 104,
    borderRadius: RADII.md,
    backgroundColor: colors.primaryTint,
  },
  tabletArtwork: { height: 216 },
  text: { padding: SPACING.sm },
}));
