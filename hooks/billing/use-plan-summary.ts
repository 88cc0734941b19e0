import { useTranslation } from 'react-i18next';

import { useEntitlement } from './use-entitlement';

/** For example "Free trial" and "23 days left", or "Annual plan" and "Active". */
export function usePlanSummary(): { planName: string; stateText: string } {
  const { t } = useTranslation();
  const { entitlement, subscription, trialDaysLeft } = useEntitlement();
  const hasSubscription = entitlement === 'active' || subscription !== undefined;
  const paidPlanName = subscription
    ? t('billing.status.planName', { planName: subscription.planName })
    : t('billing.title');
  return {
    planName: hasSubscription ? paidPlanName : t('billing.status.trialName'),
    stateText:
      entitlement === 'trial'
        ? t('billing.status.daysLeft', { count: trialDaysLeft })
        : t(`billing.status.${entitlement}`),
  };
}
