import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useEntitlement } from '@/hooks/billing/use-entitlement';

/** A strip that asks for a connection when the entitlement check is due or overdue. */
export function CheckAgeBanner() {
  const { t } = useTranslation();
  const { blockReason, warning, offlineDaysLeft } = useEntitlement();
  if (warning !== 'checkDue' && blockReason !== 'checkOverdue') return null;

  const title = blockReason
    ? t('errors.entitlementCheckOverdue.title')
    : t('billing.notices.checkDue', { count: offlineDaysLeft });
  return <Banner variant="strip" tone="warning" title={title} />;
}
