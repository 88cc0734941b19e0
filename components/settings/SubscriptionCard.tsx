import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { usePlanSummary } from '@/hooks/billing/use-plan-summary';

export function SubscriptionCard({ isSelected, onPress }: { isSelected: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const { planName, stateText } = usePlanSummary();
  return (
    <Card variant="rows" isSelected={isSelected}>
      <ListRow
        icon={BadgeCheck}
        title={t('billing.title')}
        subtitle={`${planName} · ${stateText}`}
        onPress={onPress}
      />
    </Card>
  );
}
