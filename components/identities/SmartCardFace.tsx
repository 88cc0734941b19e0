import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { DIAGONAL_GRADIENT, GradientCard } from '@/components/ui/GradientCard';
import { FIXED_COLORS } from '@/constants/colors';
import { RADII } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { useExpiryFormatter } from '@/hooks/identities/use-expiry-formatter';
import { getStoredCertificate } from '@/services/trust/stored-certificate';
import type { IdentityRecord } from '@/types/identity.type';

import { IdentityStatusBadge } from './IdentityStatusBadge';

const CHIP_GRADIENT = [FIXED_COLORS.accentHighlight, '#D97706'] as const;
const CHIP_CONTACTS_PATH = 'M14 0v32M28 0v32M0 11h14M0 21h14M28 11h14M28 21h14M14 16h14';

export function SmartCardFace({ identity, isDefault }: { identity: IdentityRecord; isDefault: boolean }) {
  const { t } = useTranslation();
  const formatExpiry = useExpiryFormatter();
  const certificate = getStoredCertificate(identity);
  return (
    <GradientCard>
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
        <LinearGradient colors={CHIP_GRADIENT} {...DIAGONAL_GRADIENT} style={styles.chip}>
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
    </GradientCard>
  );
}

const styles = StyleSheet.create({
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
