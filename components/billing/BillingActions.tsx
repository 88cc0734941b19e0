import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonAction } from '@/components/ui/Button';
import { SPACING } from '@/constants/spacing';
import { useRestoreSubscription } from '@/hooks/billing/use-restore-subscription';

interface BillingActionsProps {
  /** When null, Restore is the primary action. */
  primaryAction: ButtonAction | null;
  size: 'large' | 'medium';
}

export function BillingActions({ primaryAction, size }: BillingActionsProps) {
  const { t } = useTranslation();
  const restoration = useRestoreSubscription();
  return (
    <View style={styles.actions}>
      <Button
        variant={primaryAction ? 'secondary' : 'primary'}
        size={size}
        label={t('billing.restore')}
        isLoading={restoration.isPending}
        onPress={restoration.run}
        style={styles.restoreButton}
      />
      {primaryAction && <Button {...primaryAction} size={size} style={styles.primaryButton} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  restoreButton: { flexGrow: 1 },
  primaryButton: { flexGrow: 2 },
});
