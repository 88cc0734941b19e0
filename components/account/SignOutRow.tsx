import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import { useAppContext } from '@/hooks/use-app-context';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useUnsentWork } from '@/hooks/account/use-unsent-work';
import { signOut } from '@/services/session/account';

import { UnsentWorkSheet } from './UnsentWorkSheet';

export function SignOutRow() {
  const { t } = useTranslation();
  const context = useAppContext();
  const unsentWork = useUnsentWork();
  const [overlay, setOverlay] = useState<'unsentWork' | 'confirmation' | null>(null);
  const { run, isPending } = useAsyncAction(() => signOut(context));
  const closeOverlay = () => setOverlay(null);

  return (
    <>
      <ListRow
        icon={LogOut}
        title={t('account.signOut.action')}
        subtitle={t('account.signOut.summary')}
        onPress={() => setOverlay(unsentWork.length > 0 ? 'unsentWork' : 'confirmation')}
      />
      <UnsentWorkSheet
        isOpen={overlay === 'unsentWork'}
        onClose={closeOverlay}
        unsentWork={unsentWork}
        description={t('account.signOut.unsentDescription')}
        confirmAction={{ label: t('account.signOut.unsentAction'), isLoading: isPending, onPress: run }}
      />
      <Dialog
        isOpen={overlay === 'confirmation'}
        onClose={closeOverlay}
        icon={LogOut}
        title={t('account.signOut.title')}
        description={t('account.signOut.description')}
        confirmLabel={t('account.signOut.action')}
        isPending={isPending}
        onConfirm={run}
      />
    </>
  );
}
