import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { LabelValueRow } from '@/components/ui/LabelValueRow';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/constants/spacing';
import { formatDate } from '@/locales/format-date';
import type { Order } from '@/types/billing.type';

export function PendingOrderCard({ order: { reference, planName, createdAt } }: { order: Order }) {
  const { t } = useTranslation();
  return (
    <Card variant="rows">
      <ListRow
        icon={ReceiptText}
        tone="warning"
        title={t('billing.order.title', { reference })}
        hasTrailingText
        trailing={<Badge tone="warning" label={t('billing.order.pending')} />}
      />
      <AppText variant="small" color="textSecondary" style={styles.nextStep}>
        {t('billing.order.nextStep', { reference })}
      </AppText>
      <LabelValueRow label={t('billing.order.plan')} value={planName} />
      <LabelValueRow label={t('billing.order.date')} value={formatDate(createdAt)} />
    </Card>
  );
}

const styles = StyleSheet.create({ nextStep: { marginBottom: SPACING.md } });
