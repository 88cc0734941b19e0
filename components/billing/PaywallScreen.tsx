import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { GradientCard } from '@/components/ui/GradientCard';
import { Seal } from '@/components/ui/Seal';
import { SPACING } from '@/constants/spacing';
import { useEntitlement } from '@/hooks/billing/use-entitlement';

import { PlanSelectionScreen } from './PlanSelectionScreen';

export function PaywallScreen() {
  const { t } = useTranslation();
  const { subscription } = useEntitlement();
  return (
    <PlanSelectionScreen title={t('billing.subscribe')} leading="close">
      <GradientCard style={styles.card}>
        <Seal size={64} />
        <AppText role="heading" variant="title" color="onHeader" align="center">
          {t(subscription ? 'billing.subscriptionEnded' : 'billing.trialEnded')}
        </AppText>
        <AppText color="onHeaderSecondary" align="center">
          {t('billing.paywall.description')}
        </AppText>
      </GradientCard>
    </PlanSelectionScreen>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', gap: SPACING.sm } });
