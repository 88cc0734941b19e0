import { useTranslation } from 'react-i18next';

import { useAccountContext } from '@/hooks/use-account-context';
import { type AsyncAction, useAsyncAction } from '@/hooks/use-async-action';
import { useToast } from '@/hooks/use-toast';
import { restoreSubscription } from '@/services/billing/billing-requests';

/** Reports the outcome in a toast. */
export function useRestoreSubscription(): AsyncAction {
  const { t } = useTranslation();
  const context = useAccountContext();
  const showToast = useToast();

  return useAsyncAction(async () => {
    const { entitlement, pendingOrder } = await restoreSubscription(context);
    if (pendingOrder) {
      showToast({
        kind: 'info',
        title: t('billing.restoration.pendingTitle', { reference: pendingOrder.reference }),
        description: t('billing.restoration.pendingDescription'),
      });
    } else if (entitlement === 'active') {
      context.haptics.playFeedback('success');
      showToast({ title: t('billing.restoration.active') });
    } else {
      showToast({
        kind: 'info',
        title: t('billing.restoration.missingTitle'),
        description: t('billing.restoration.missingDescription', { email: context.getUser().email }),
      });
    }
  });
}
