import { useTranslation } from 'react-i18next';

import { LabelValueRow } from '@/components/ui/LabelValueRow';
import { useOutboxItemStatus } from '@/hooks/send/use-outbox-item-status';
import { formatDateTime } from '@/locales/format-date';
import type { OutboxItem } from '@/types/outbox.type';

import { DeliverySummary } from './DeliverySummary';
import { LastError } from './LastError';
import { STATUS_APPEARANCES } from './status-appearances';
import { UploadProgress } from './UploadProgress';

export function ItemDetails({ item }: { item: OutboxItem }) {
  const { t } = useTranslation();
  const { status, title, description } = useOutboxItemStatus(item);
  return (
    <DeliverySummary
      {...STATUS_APPEARANCES[status]}
      title={title}
      description={description}
      documentTitle={item.title}
      recipients={item.recipients}
      notice={status === 'sending' ? <UploadProgress title={item.title} /> : <LastError item={item} />}
    >
      {item.message !== '' && <LabelValueRow label={t('outbox.details.note')} value={item.message} />}
      <LabelValueRow
        label={t(item.sentAt === null ? 'outbox.details.queuedAt' : 'outbox.details.sentAt')}
        value={formatDateTime(item.sentAt ?? item.createdAt)}
      />
    </DeliverySummary>
  );
}
