import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import type { ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useEntitlement } from '@/hooks/billing/use-entitlement';
import { useEntitlementRefresh } from '@/hooks/billing/use-entitlement-refresh';
import { usePlans } from '@/hooks/billing/use-plans';
import type { Plan } from '@/types/billing.type';

import { BillingActions } from './BillingActions';
import { CheckAgeBanner } from './CheckAgeBanner';
import { OrderDialog } from './OrderDialog';
import { PendingOrderCard } from './PendingOrderCard';
import { PlanList } from './PlanList';

/** Shows `children`, then the pending order and the plans. */
export function PlanSelectionScreen({ children, ...headerProps }: PropsWithChildren<ScreenHeaderProps>) {
  const { t } = useTranslation();
  const { entitlement, pendingOrder, subscription } = useEntitlement();
  const plans = usePlans();
  const [chosenPlanId, setChosenPlanId] = useState<string>();
  const [planToOrder, setPlanToOrder] = useState<Plan>();
  useEntitlementRefresh();

  const preferredPlanId = chosenPlanId ?? pendingOrder?.planId ?? subscription?.planId;
  const selectedPlan = plans.value?.find(({ id }) => id === preferredPlanId) ?? plans.value?.[0];
  const isAlreadyOrdered = pendingOrder !== undefined && pendingOrder.planId === preferredPlanId;
  const isActive = entitlement === 'active';
  const newOrderLabel = t(isActive ? 'billing.renew' : 'billing.subscribe');
  const orderAction = {
    label: pendingOrder ? t('billing.changeOrder') : newOrderLabel,
    isDisabled: !selectedPlan,
    onPress: () => setPlanToOrder(selectedPlan),
  };

  return (
    <Screen
      {...headerProps}
      banner={<CheckAgeBanner />}
      footer={<BillingActions size="large" primaryAction={isAlreadyOrdered ? null : orderAction} />}
    >
      {children}
      {pendingOrder && <PendingOrderCard order={pendingOrder} />}
      <SectionTitle title={t(isActive ? 'billing.plans.renewalTitle' : 'billing.plans.title')} />
      <PlanList plans={plans} selectedPlanId={selectedPlan?.id} onSelect={setChosenPlanId} />
      {planToOrder && (
        <OrderDialog
          plan={planToOrder}
          replacedOrder={pendingOrder}
          onClose={() => setPlanToOrder(undefined)}
        />
      )}
    </Screen>
  );
}
