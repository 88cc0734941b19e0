import CloudOff from 'lucide-react-native/icons/cloud-off';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { IconText } from '@/components/ui/IconText';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { SPACING } from '@/constants/spacing';
import type { AsyncValue } from '@/hooks/use-async-value';
import { useErrorText } from '@/hooks/use-error-text';
import { useSignInAction } from '@/hooks/account/use-sign-in-action';
import type { Plan } from '@/types/billing.type';

import { PlanOption } from './PlanOption';

interface PlanListProps {
  /** The result of `usePlans`. */
  plans: AsyncValue<Plan[] | null>;
  selectedPlanId: string | undefined;
  onSelect: (planId: string) => void;
}

export function PlanList({ plans, selectedPlanId, onSelect }: PlanListProps) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const retryAction = useSignInAction() ?? { label: t('common.retry'), onPress: plans.retry };

  if (plans.status === 'loading') return <SkeletonList rowCount={2} />;
  if (plans.status === 'error')
    return <Banner tone="error" {...getErrorText(plans.error)} action={retryAction} />;
  if (plans.value === null) {
    return (
      <Banner icon={CloudOff} title={t('errors.offline.title')} description={t('billing.plans.offline')} />
    );
  }
  if (plans.value.length === 0) {
    return <Banner title={t('billing.plans.emptyTitle')} description={t('billing.plans.emptyDescription')} />;
  }
  return (
    <>
      <View role="radiogroup" aria-label={t('billing.plans.title')} style={styles.options}>
        {plans.value.map((plan) => (
          <PlanOption
            key={plan.id}
            plan={plan}
            isSelected={plan.id === selectedPlanId}
            onSelect={() => onSelect(plan.id)}
          />
        ))}
      </View>
      <IconText icon={Landmark} text={t('billing.plans.explanation')} style={styles.explanation} />
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.md },
  explanation: { padding: SPACING.xs },
});
