import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Dialog } from '@/components/ui/Dialog';
import { useAccountContext } from '@/hooks/use-account-context';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useOutboxItems } from '@/hooks/send/use-outbox-items';
import { useToast } from '@/hooks/use-toast';
import { isUnsentItem } from '@/services/outbox/outbox-items';
import { deletePackage, hasUnsentSignature } from '@/services/packages/delete-package';
import type { PackageRecord } from '@/types/package.type';

interface DeletePackageDialogProps {
  isOpen: boolean;
  onClose: () => void;
  record: PackageRecord;
  onDeleted?: () => void;
}

export function DeletePackageDialog({ isOpen, onClose, record, onDeleted }: DeletePackageDialogProps) {
  const { t } = useTranslation();
  const context = useAccountContext();
  const showToast = useToast();
  const isInOutbox = useOutboxItems().some((item) => item.packageId === record.id && isUnsentItem(item));
  const warning = hasUnsentSignature(record) ? 'unsentSignature' : isInOutbox && 'unsentItem';

  const deletion = useAsyncAction(async () => {
    await deletePackage(context, record.id);
    onClose();
    onDeleted?.();
    showToast({ kind: 'success', title: t('library.delete.done') });
  });

  return (
    <Dialog
      isOpen={isOpen}
      onClose={onClose}
      isDestructive
      icon={Trash2}
      title={t('library.delete.title')}
      description={t('library.delete.description', { title: record.title })}
      confirmLabel={t('common.delete')}
      isPending={deletion.isPending}
      onConfirm={deletion.run}
    >
      {warning && (
        <Banner
          tone="warning"
          title={t(`library.delete.${warning}.title`)}
          description={t(`library.delete.${warning}.description`)}
        />
      )}
    </Dialog>
  );
}
