import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/spacing';
import { useAccountContext } from '@/hooks/use-account-context';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useOutboxItemStatus } from '@/hooks/send/use-outbox-item-status';
import { retryItem } from '@/services/outbox/queue-package';
import type { OutboxItem } from '@/types/outbox.type';

export interface ItemActionsProps {
  item: OutboxItem;
  onCancel: (itemId: string) => void;
}

/** The actions on an unsent item. */
export function ItemActions({ item, onCancel }: ItemActionsProps) {
  const { t } = useTranslation();
  const context = useAccountContext();
  const { status } = useOutboxItemStatus(item);
  const retry = useAsyncAction(() => retryItem(context, item.id));

  return (
    <View style={styles.row}>
      <Button
        size="medium"
        variant="secondary"
        label={t('outbox.cancellation.action')}
        onPress={() => onCancel(item.id)}
        style={styles.button}
      />
      {(status === 'failed' || status === 'retrying') && (
        <Button
          size="medium"
          icon={RefreshCw}
          label={t(status === 'failed' ? 'outbox.retry' : 'outbox.retryNow')}
          onPress={retry.run}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
