import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ChoiceIndicator } from '@/components/ui/ChoiceIndicator';
import { ListRow } from '@/components/ui/ListRow';
import { usePlanPrice } from '@/hooks/billing/use-plan-price';
import type { Plan } from '@/types/billing.type';

interface PlanOptionProps {
  plan: Plan;
  isSelected: boolean;
  onSelect: () => void;
}

export function PlanOption({ plan, isSelected, onSelect }: PlanOptionProps) {
  const { price, period } = usePlanPrice(plan);
  return (
    <Card variant="rows" role="radio" aria-checked={isSelected} isSelected={isSelected} onPress={onSelect}>
      <ListRow
        leading={<ChoiceIndicator kind="radio" isChecked={isSelected} />}
        title={plan.name}
        subtitle={plan.description}
        hasTrailingText
        trailing={
          <View style={styles.price}>
            <AppText variant="heading">{price}</AppText>
            <AppText variant="caption" color="textSecondary">
              {period}
            </AppText>
          </View>
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({ price: { alignItems: 'flex-end' } });
