import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Layers from 'lucide-react-native/icons/layers';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { ICON_SIZES, RADII, SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

export function BatchSigningCard({ packageCount }: { packageCount: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const router = useRouter();
  return (
    <Touchable onPress={() => router.navigate('/batch')} style={styles.card}>
      <View style={styles.iconTile}>
        <Layers size={ICON_SIZES.lg} color={colors.onAccent} />
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong" color="onHeader">
          {t('library.batch.title', { count: packageCount })}
        </AppText>
        <AppText variant="small" color="onHeaderSecondary">
          {t('library.batch.description')}
        </AppText>
      </View>
      <ChevronRight size={ICON_SIZES.md} color={colors.onHeaderSecondary} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: SPACING.md,
    padding: SPACING.md,
    paddingLeft: SPACING.lg,
    borderRadius: RADII.lg,
    backgroundColor: colors.headerBottom,
  },
  iconTile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.iconTile,
    height: SIZES.iconTile,
    borderRadius: RADII.md,
    backgroundColor: colors.accent,
  },
  text: { flex: 1 },
}));
