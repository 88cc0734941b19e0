import FileText from 'lucide-react-native/icons/file-text';
import KeyRound from 'lucide-react-native/icons/key-round';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Dialog } from '@/components/ui/Dialog';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { IconText } from '@/components/ui/IconText';
import { useAccountContext } from '@/hooks/use-account-context';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useToast } from '@/hooks/use-toast';
import { deleteAccount } from '@/services/session/delete-account';

/** Open while it is mounted. */
export function DeleteAccountDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const context = useAccountContext();
  const showToast = useToast();

  async function confirmDeletion() {
    await deleteAccount(context);
    showToast({ title: t('account.deletion.done') });
  }
  const deletion = useAsyncAction(confirmDeletion, { errorDisplay: 'inline' });

  return (
    <Dialog
      isOpen
      onClose={onClose}
      isDestructive
      icon={Trash2}
      title={t('account.deletion.title')}
      description={t('account.deletion.description')}
      confirmLabel={t('account.deletion.action')}
      isPending={deletion.isPending}
      onConfirm={deletion.run}
    >
      <IconText icon={FileText} color="text" iconColor="error" text={t('account.deletion.documents')} />
      <IconText icon={KeyRound} color="text" iconColor="error" text={t('account.deletion.identities')} />
      <IconText icon={ReceiptText} color="text" iconColor="error" text={t('account.deletion.subscription')} />
      <AppText variant="small" color="textSecondary">
        {t('account.deletion.unaffected')}
      </AppText>
      <ErrorBanner error={deletion.error} />
    </Dialog>
  );
}
