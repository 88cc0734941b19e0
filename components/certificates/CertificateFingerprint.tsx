import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RADII } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { getCertificateFingerprint } from '@/core/pki/certificate';
import type { Certificate } from '@/core/pki/certificate.type';
import { useAppContext } from '@/hooks/use-app-context';
import { createThemedStyles } from '@/hooks/use-theme';

/** Above this scale, four groups no longer fit one line on a phone. */
const MAX_DIGIT_FONT_SCALE = 1.7;

/** Two lines of eight groups. No-break spaces let a line wrap only at its middle, so that columns align. */
function formatFingerprint(fingerprint: string): string {
  const quarters = (fingerprint.toUpperCase().match(/.{16}/g) ?? []).map((quarter) =>
    quarter.replace(/.{4}\B/g, '$&\u00a0'),
  );
  return `${quarters.slice(0, 2).join(' ')}\n${quarters.slice(2).join(' ')}`;
}

export function CertificateFingerprint({ certificate }: { certificate: Certificate }) {
  const { t } = useTranslation();
  const { crypto } = useAppContext();
  const styles = useStyles();
  return (
    <View accessible style={styles.container}>
      <AppText variant="caption" color="textSecondary">
        {t('certificates.fingerprint')}
      </AppText>
      <AppText selectable variant="small" maxFontSizeMultiplier={MAX_DIGIT_FONT_SCALE} style={styles.digits}>
        {formatFingerprint(getCertificateFingerprint(crypto, certificate))}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADII.md,
    backgroundColor: colors.neutralTint,
  },
  digits: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }), letterSpacing: -0.75 },
}));
