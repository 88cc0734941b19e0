import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { FIXED_COLORS } from '@/constants/colors';
import { SHADOWS } from '@/constants/shadows';
import { RADII } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { useExpiryFormatter } from '@/hooks/use-expiry-formatter';
import { getStoredCertificate } from '@/services/trust/stored-certificate';
import type { IdentityRecord } from '@/types/identity.type';

import { IdentityStatusBadge } from './IdentityStatusBadge';

/** The card is an illustration, so its colors are the same in light and dark mode. */
const CARD_GRADIENT = ['#11294D', '#1A4480', '#2560AE'] as const;
const CHIP_GRADIENT = [FIXED_COLORS.accentHighlight, '#D97706'] as const;
const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };
const CHIP_CONTACTS_PATH = 'M14 0v32M28 0v32M0 11h14M0 21h14M28 11h14M28 21h14M14 16h14';

export function SmartCardFace({ identity, isDefault }: { identity: IdentityRecord; isDefault: boolean }) {
  const { t } = useTranslation();
  const formatExpiry = useExpiryFormatter();
  const certificate = getStoredCertificate(identity);
  return (
    <LinearGradient colors={CARD_GRADIENT} {...DIAGONAL} style={styles.card}>
      <View style={styles.row}>
        <AppText variant="bodyStrong" color="onHeader" style={styles.label}>
          {identity.label}
        </AppText>
        {isDefault && (
          <View style={styles.defaultBadge}>
            <AppText variant="caption" color="onHeader">
              {t('identities.default')}
            </AppText>
          </View>
        )}
      </View>
      <View style={styles.row}>
        <LinearGradient colors={CHIP_GRADIENT} {...DIAGONAL} style={styles.chip}>
          <Svg width={42} height={32}>
            <Path d={CHIP_CONTACTS_PATH} fill="none" stroke={FIXED_COLORS.onAccent} strokeOpacity={0.25} />
          </Svg>
        </LinearGradient>
        <IdentityStatusBadge identity={identity} />
      </View>
      <View>
        <AppText variant="heading" color="onHeader">
          {identity.holderName}
        </AppText>
        <AppText variant="small" color="onHeaderSecondary">
          {certificate.issuerCommonName} · {formatExpiry(certificate)}
        </AppText>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: SPACING.xl, borderRadius: RADII.xl, boxShadow: SHADOWS.raised },
  row: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between', gap: SPACING.md },
  label: { flex: 1 },
  defaultBadge: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: FIXED_COLORS.headerControl,
  },
  chip: { borderRadius: RADII.sm },
});
