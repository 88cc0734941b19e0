import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADII } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { createThemedStyles } from '@/hooks/use-theme';

import { AppText } from './AppText';

/** With more signers than this, the dashes show the proportion. */
const MAX_DASH_COUNT = 6;

interface SignerProgressProps {
  signedCount: number;
  signerCount: number;
}

export function SignerProgress({ signedCount, signerCount }: SignerProgressProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dashCount = Math.min(signerCount, MAX_DASH_COUNT);
  const filledCount = Math.floor((signedCount * dashCount) / signerCount);

  return (
    <View style={styles.row}>
      <View style={styles.dashes}>
        {Array.from({ length: dashCount }, (_, dashIndex) => (
          <View key={dashIndex} style={[styles.dash, dashIndex < filledCount && styles.filledDash]} />
        ))}
      </View>
      <AppText variant="small" color="textSecondary">
        {t('common.signerProgress', { signedCount, signerCount })}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  dashes: { flexDirection: 'row', gap: 3, maxWidth: 56 },
  dash: { flexShrink: 1, width: 16, height: 4, borderRadius: RADII.pill, backgroundColor: colors.track },
  filledDash: { backgroundColor: colors.success },
}));
