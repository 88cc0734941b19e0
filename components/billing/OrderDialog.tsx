import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Dialog } from '@/components/ui/Dialog';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { LabelValueRow } from '@/components/ui/LabelValueRow';
import { usePlanPrice } from '@/hooks/billing/use-plan-price';
import { useAccountContext } from '@/hooks/use-account-context';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useToast } from '@/hooks/use-toast';
import { purchasePlan } from '@/services/billing/billing-requests';
import type { Order, Plan } from '@/types/billing.type';

interface OrderDialogProps {
  plan: Plan;
  /** The pending order that the server cancels in favor of this one. */
  replacedOrder: Order | undefined;
  onClose: () => void;
}

/** Open while it is mounted. */
export function OrderDialog({ plan, replacedOrder, onClose }: OrderDialogProps) {
  const { t } = useTranslation();
  const context = useAccountContext();
  const showToast = useToast();
  const { price, period } = usePlanPrice(plan);

  async function placeOrder() {
    const { pendingOrder } = await purchasePlan(context, plan.id);
    onClose();
    context.haptics.playFeedback('success');
    if (pendingOrder) showToast({ title: t('billing.order.placed', { reference: pendingOrder.reference }) });
  }
  const purchase = useAsyncAction(placeOrder, { errorDisplay: 'inline' });

  return (
    <Dialog
      isOpen
      onClose={onClose}
      icon={ReceiptText}
      title={t('billing.order.confirmTitle', { planName: plan.name })}
      description={t('billing.order.confirmDescription')}
      confirmLabel={t('billing.order.confirm')}
      isPending={purchase.isPending}
      onConfirm={purchase.run}
    >
      <ErrorBanner error={purchase.error} />
      <View>
        <LabelValueRow label={t('billing.order.price')} value={`${price} ${period}`} />
        {replacedOrder && (
          <LabelValueRow label={t('billing.order.replacedOrder')} value={replacedOrder.reference} />
        )}
      </View>
    </Dialog>
  );
}
