import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useEntitlement } from '@/hooks/billing/use-entitlement';
import { useEntitlementRefresh } from '@/hooks/billing/use-entitlement-refresh';
import { useErrorText } from '@/hooks/use-error-text';
import { useSignInAction } from '@/hooks/account/use-sign-in-action';
import { formatDateTime } from '@/locales/format-date';
import { MAX_CHECK_AGE_DAYS } from '@/services/billing/entitlement-rules';

export function CheckOverdueScreen() {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const { checkedAt } = useEntitlement();
  const refresh = useEntitlementRefresh();
  const retryAction = useSignInAction() ?? { label: t('common.retry'), onPress: refresh.retry };
  const isChecking = refresh.status === 'loading';

  return (
    <Screen
      title={t('billing.title')}
      leading="close"
      banner={
        refresh.status === 'error' && (
          <Banner variant="strip" tone="warning" title={getErrorText(refresh.error).title} />
        )
      }
      columnWidth="narrow"
      footer={<Button {...retryAction} isLoading={isChecking} />}
    >
      <EmptyState
        icon={isChecking ? RefreshCw : CloudOff}
        title={t(isChecking ? 'billing.checkOverdue.checking' : 'errors.entitlementCheckOverdue.title')}
        description={t('billing.checkOverdue.description', { dayCount: MAX_CHECK_AGE_DAYS })}
      />
      <AppText variant="small" color="textSecondary" align="center">
        {t('billing.checkOverdue.lastChecked', { time: formatDateTime(checkedAt) })}
      </AppText>
    </Screen>
  );
}
