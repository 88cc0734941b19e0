import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';
import { useAccountContext } from '@/hooks/use-account-context';
import { useAsyncAction } from '@/hooks/use-async-action';
import { isUnsentItem } from '@/services/outbox/outbox-items';
import { cancelItem } from '@/services/outbox/queue-package';
import type { OutboxItem } from '@/types/outbox.type';

/** Is open while `item` is unsent, so it closes automatically when the item is removed or sent. */
export function CancelItemDialog({ item, onClose }: { item: OutboxItem | undefined; onClose: () => void }) {
  const { t } = useTranslation();
  const context = useAccountContext();
  const cancellation = useAsyncAction((itemId: string) => cancelItem(context, itemId));

  return (
    <Dialog
      isOpen={item !== undefined && isUnsentItem(item)}
      isDestructive
      icon={Trash}
      title={t('outbox.cancellation.title')}
      description={t('outbox.cancellation.description')}
      confirmLabel={t('common.remove')}
      cancelLabel={t('outbox.cancellation.keep')}
      isPending={cancellation.isPending}
      onConfirm={() => item && cancellation.run(item.id)}
      onClose={onClose}
    />
  );
}
