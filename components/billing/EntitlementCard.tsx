import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { GradientCard } from '@/components/ui/GradientCard';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Seal } from '@/components/ui/Seal';
import { SPACING } from '@/constants/spacing';
import { useEntitlement } from '@/hooks/billing/use-entitlement';
import { usePlanSummary } from '@/hooks/billing/use-plan-summary';
import { formatDate } from '@/locales/format-date';
import { TRIAL_DURATION_DAYS } from '@/services/billing/entitlement-rules';

/** Shows the plan, its state and its end. */
export function EntitlementCard() {
  const { t } = useTranslation();
  const { entitlement, subscription, trialDaysLeft, trialEndsAt } = useEntitlement();
  const { planName, stateText } = usePlanSummary();
  // A subscription's end is unknown between sign-in and the first check.
  const endTime = entitlement === 'trial' ? trialEndsAt : subscription?.expiresAt;
  const validityText = endTime ? t('billing.status.validUntil', { date: formatDate(endTime) }) : null;
  const description = entitlement === 'expired' ? t('billing.status.expiredDescription') : validityText;

  return (
    <GradientCard style={styles.card}>
      <View style={styles.heading}>
        <View accessible style={styles.headingText}>
          <AppText variant="bodyStrong" color="onHeaderSecondary">
            {planName}
          </AppText>
          <AppText variant="display" color="onHeader">
            {stateText}
          </AppText>
        </View>
        <Seal size={56} />
      </View>
      {entitlement === 'trial' && (
        <ProgressBar variant="onGradient" label={planName} progress={trialDaysLeft / TRIAL_DURATION_DAYS} />
      )}
      {description && (
        <AppText variant="small" color="onHeaderSecondary">
          {description}
        </AppText>
      )}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  headingText: { flex: 1 },
});
