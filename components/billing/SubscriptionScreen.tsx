import { useTranslation } from 'react-i18next';

import type { ScreenHeaderProps } from '@/components/ui/ScreenHeader';

import { EntitlementCard } from './EntitlementCard';
import { PlanSelectionScreen } from './PlanSelectionScreen';

export function SubscriptionScreen({ leading }: Pick<ScreenHeaderProps, 'leading'>) {
  const { t } = useTranslation();
  return (
    <PlanSelectionScreen title={t('billing.title')} leading={leading}>
      <EntitlementCard />
    </PlanSelectionScreen>
  );
}
