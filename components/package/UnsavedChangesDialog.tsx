import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';

interface UnsavedChangesDialogProps {
  isOpen: boolean;
  onClose: () => void;
  onConfirm: () => void;
}

/** Confirms leaving Prepare or Sign after a failed save. */
export function UnsavedChangesDialog(props: UnsavedChangesDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog
      {...props}
      isDestructive
      title={t('prepare.save.leaveTitle')}
      description={t('prepare.save.leaveDescription')}
      confirmLabel={t('prepare.save.leave')}
    />
  );
}
