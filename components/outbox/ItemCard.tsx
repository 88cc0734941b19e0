import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/constants/spacing';
import { useAccountContext } from '@/hooks/use-account-context';
import { useOutboxItemStatus } from '@/hooks/send/use-outbox-item-status';
import { useRecord } from '@/hooks/use-records';
import { formatRelativeTime } from '@/locales/format-date';
import { isUnsentItem } from '@/services/outbox/outbox-items';
import { getRecipientNames } from '@/services/sending/recipients';
import type { OutboxItem } from '@/types/outbox.type';

import { ItemActions } from './ItemActions';
import { LastError } from './LastError';
import { STATUS_APPEARANCES } from './status-appearances';
import { UploadProgress } from './UploadProgress';

interface ItemCardProps {
  item: OutboxItem;
  currentTime: Date;
  isSelected: boolean;
  onPress: () => void;
  /** Absent beside the detail pane, which shows the progress, the error and the actions instead. */
  onCancel?: (itemId: string) => void;
}

export function ItemCard({ item, currentTime, isSelected, onPress, onCancel }: ItemCardProps) {
  const { t } = useTranslation();
  const record = useRecord(useAccountContext().stores.packages, item.packageId);
  const { status, description } = useOutboxItemStatus(item);
  const { icon, tone } = STATUS_APPEARANCES[status];
  const [recipient = '', ...otherNames] = record
    ? getRecipientNames(record, item.recipients)
    : item.recipients;

  return (
    <Card variant="rows" role="group" aria-label={item.title} isSelected={isSelected}>
      <ListRow
        title={item.title}
        subtitle={t('outbox.recipientSummary', { recipient, count: otherNames.length })}
        leading={<IconTile icon={icon} tone={tone} />}
        onPress={onPress}
      >
        <View style={styles.stateRow}>
          <Badge label={t(`outbox.states.${item.state}`)} tone={tone} />
          <AppText variant="small" color="textSecondary">
            {formatRelativeTime(item.sentAt ?? item.createdAt, currentTime)}
          </AppText>
        </View>
      </ListRow>
      {onCancel && isUnsentItem(item) && (
        <View style={styles.details}>
          {status === 'sending' ? <UploadProgress title={item.title} /> : <LastError item={item} />}
          {status !== 'failed' && (
            <AppText variant="small" color="textSecondary">
              {description}
            </AppText>
          )}
          <ItemActions item={item} onCancel={onCancel} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  stateRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.xs,
  },
  details: { gap: SPACING.sm, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
